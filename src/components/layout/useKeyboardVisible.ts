import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Tracks the on-screen keyboard through its `did` events, the only ones that Android emits.
 * Ignores the events, and resets to false, while `isEnabled` is false.
 */
export function useKeyboardVisible(isEnabled = true): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    if (!isEnabled) return;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      setIsVisible(false);
    };
  }, [isEnabled]);
  return isVisible;
}
