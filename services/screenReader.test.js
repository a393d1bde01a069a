import { AccessibilityInfo } from 'react-native';
import { screenReader } from './screenReader';

beforeEach(() => jest.clearAllMocks());

test('an announcement is queued behind the current speech', () => {
  screenReader.announceMessage('Just taken');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Just taken', {
    queue: true,
  });
});

test('moveFocus sends a focus event to the view', () => {
  const view = {};
  screenReader.moveFocus(view);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});

test('moveFocus ignores an unmounted view', () => {
  screenReader.moveFocus(null);
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});
