import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playSelectionHaptic(): void {
  if (Platform.OS === 'android') {
    // selectionAsync runs the vibration motor there, which is too strong for every step.
    void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick);
  } else {
    void Haptics.selectionAsync();
  }
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
