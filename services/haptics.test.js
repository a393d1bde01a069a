import * as Haptics from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

test.each([
  ['signalSuccess', Haptics.NotificationFeedbackType.Success],
  ['signalError', Haptics.NotificationFeedbackType.Error],
])('%s plays the %s feedback', (method, expectedType) => {
  haptics[method]();
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
