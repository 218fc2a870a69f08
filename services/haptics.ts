import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  tap: (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};
