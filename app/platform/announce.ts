import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader speak a message that appears away from its focus. Browsers go by `role="alert"`. */
export function announce(message: string | undefined): void {
  if (message) AccessibilityInfo.announceForAccessibility(message);
}
