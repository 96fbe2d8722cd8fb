import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** Returns true while the screen has navigation focus and the on-screen keyboard is open. */
export function useKeyboardVisibility(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const showSubscription = Keyboard.addListener('keyboardDidShow', () => setIsVisible(true));
      const hideSubscription = Keyboard.addListener('keyboardDidHide', () => setIsVisible(false));
      return () => {
        showSubscription.remove();
        hideSubscription.remove();
        setIsVisible(false);
      };
    }, []),
  );
  return isVisible;
}
