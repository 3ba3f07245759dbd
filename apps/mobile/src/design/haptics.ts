import * as Haptics from 'expo-haptics';

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}
