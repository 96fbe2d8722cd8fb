import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

// The splash stays up while storage opens, so that nobody signed in glimpses the sign-in screen.
void SplashScreen.preventAutoHideAsync();

export function useSplashHidden() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
}
