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

export const deviceServices: Omit<Services, 'connect'> = {
  storage: AsyncStorage,
  openCipher,
  onWake,
  removeLeftoverFiles,
  newId: randomUUID,
  now: () => Date.now(),
  steadyNow: () => performance.now(),
};
