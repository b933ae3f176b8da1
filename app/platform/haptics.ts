import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device that cannot vibrate must not fail the action.
const play = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  tap: (): void => play(impactAsync(ImpactFeedbackStyle.Light)),
  success: (): void => play(notificationAsync(NotificationFeedbackType.Success)),
  failure: (): void => play(notificationAsync(NotificationFeedbackType.Error)),
};
