import * as Haptics from 'expo-haptics';

// Haptic feedback is optional, so a device that cannot play it must not fail the action.
const ignoreError = () => {};

export const haptics = {
  playKeyPress: () => Haptics.selectionAsync().catch(ignoreError),
  playSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
  playWarning: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreError),
};
