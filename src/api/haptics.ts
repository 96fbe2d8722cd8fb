import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export type Buzz = 'key' | 'success';

export async function buzz(kind: Buzz): Promise<void> {
  // A browser has only a coarse vibration, which is too long to follow typing.
  if (Platform.OS === 'web') return;
  if (kind === 'success')
    return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Keyboard_Tap)
    : Haptics.selectionAsync();
}
