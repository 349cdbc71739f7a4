import { AccessibilityInfo, Platform } from 'react-native';

export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Unless it is queued, a change of screen cuts the announcement off.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
