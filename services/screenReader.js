import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  announceMessage(message) {
    // Without `queue`, VoiceOver drops the message when the focused control disappears.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  },

  /** `view` is the current value of a ref, which is null once the view has unmounted. */
  moveFocus(view) {
    if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  },
};
