import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { removeLeftoverFiles } from './files';
import { watchNetwork } from './network';
import type { Services } from './services';
import { openCipher } from './storage/cipher';

function onWake(handler: () => void) {
  const stopNetwork = watchNetwork(handler);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') handler();
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
}

function addBackgroundListener(listener: () => void) {
  // `inactive` counts too: iOS can terminate the app from the app switcher.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
  return () => subscription.remove();
}

export const deviceServices: Omit<Services, 'connect'> = {
  storage: AsyncStorage,
  openCipher,
  onWake,
  addBackgroundListener,
  removeLeftoverFiles,
  newId: randomUUID,
  now: () => Date.now(),
  steadyNow: () => performance.now(),
};
