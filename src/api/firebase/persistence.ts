import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { KeyValueStore } from '../storage/types';

// Firebase's React Native build exports this, but its published types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: KeyValueStore): Persistence;
}

export const persistenceIn = (vault: KeyValueStore): Persistence =>
  getReactNativePersistence(vault);
