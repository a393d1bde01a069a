import * as Haptics from 'expo-haptics';

export const haptics = {
  signalSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  signalError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  signalSelection: () => Haptics.selectionAsync(),
};
