import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryLocalCache,
  memoryLruGarbageCollector,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import type { ProjectSettings } from '../../config/settings';
import type { Backend } from '../backend';
import type { KeyValueStore } from '../storage/types';
import { authBackend } from './auth';
import { caller } from './calls';
import { documentBackend } from './documents';
import { createAuthPersistence } from './persistence';

interface FirebaseClients {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** Each sign-in has a Firebase app of its own, named `slot`, so that siblings share nothing. */
export function openFirebase(
  { region, ...options }: ProjectSettings,
  slot: string,
  vault: KeyValueStore,
): FirebaseClients {
  const app = initializeApp(options, slot);
  // Keeping recent results lets a listener resume, and pay only for what changed meanwhile.
  const garbageCollector = memoryLruGarbageCollector({ cacheSizeBytes: 4 * 1024 * 1024 });
  return {
    auth: initializeAuth(app, { persistence: createAuthPersistence(vault) }),
    db: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector }),
      ignoreUndefinedProperties: true,
    }),
    functions: getFunctions(app, region),
  };
}

export function backendOver({ auth, db, functions }: FirebaseClients): Backend {
  return {
    ...authBackend(auth),
    ...documentBackend(db),
    call: caller(functions),
    close: () => deleteApp(auth.app),
  };
}
