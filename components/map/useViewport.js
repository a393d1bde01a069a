import { useMemo, useState } from 'react';

/** Returns the measured viewport, null before the first layout, and the `onLayout` handler. */
export function useViewport(topInset = 0, bottomInset = 0) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const viewport = useMemo(
    () => (width > 0 ? { width, height, topInset, bottomInset } : null),
    [width, height, topInset, bottomInset],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports an empty layout, which must not reset the camera.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return [viewport, handleLayout];
}
