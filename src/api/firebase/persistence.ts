import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import { failedWith } from '../failure';
import type { KeyValueStore } from '../storage/types';

// Firebase's React Native build exports this, but its published types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: KeyValueStore): Persistence;
}

export const createAuthPersistence = (vault: KeyValueStore): Persistence =>
  getReactNativePersistence({
    ...vault,
    // Auth probes storage with a write. If `setItem` rejects, it ignores the persisted session.
    setItem: (key, value) =>
      vault.setItem(key, value).catch((error: unknown) => {
        if (!failedWith(error, 'storage-full')) throw error;
      }),
  });
