import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

// These follow the system's touch feedback setting, and exist on every supported Android version.

export function playSelectionHaptic(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
}

export function playToggleHaptic(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Confirm);
}
