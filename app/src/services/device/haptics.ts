import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  select: () => void;
  success: () => void;
  error: () => void;
}

export const haptics: Haptics = {
  select: () => void ExpoHaptics.selectionAsync(),
  success: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};
