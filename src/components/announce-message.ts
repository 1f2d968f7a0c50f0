import { AccessibilityInfo } from 'react-native';

/** Reads `message` aloud when a screen reader is on. iOS has no live regions that would do so. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
