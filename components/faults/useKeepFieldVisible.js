import { useRef } from 'react';
import { spacing } from '../../styles/spacing';

/**
 * Scrolls a focused field to the top when the keyboard shrinks its scroll view, which iOS does not
 * do for a multi-line input. `wrapperProps` go on a direct child of the scroll view.
 */
export function useKeepFieldVisible() {
  const scrollRef = useRef(null);
  const fieldTop = useRef(0);
  const isFocused = useRef(false);

  function scrollToField() {
    if (isFocused.current) scrollRef.current.scrollTo({ y: fieldTop.current - spacing.control });
  }

  return {
    scrollProps: { ref: scrollRef, onLayout: scrollToField },
    wrapperProps: { onLayout: (event) => (fieldTop.current = event.nativeEvent.layout.y) },
    inputProps: {
      onFocus: () => (isFocused.current = true),
      onBlur: () => (isFocused.current = false),
    },
  };
}
