import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Plays haptic feedback without delaying the caller. Hardware without a vibrator only logs. */
export function playHaptic(outcome: 'success' | 'failure'): void {
  const { Success, Error: Failure } = NotificationFeedbackType;
  notificationAsync(outcome === 'success' ? Success : Failure).catch(console.warn);
}
