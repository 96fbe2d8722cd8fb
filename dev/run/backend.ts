import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Backend } from '../../functions/src/core/context';
import { projectId, type Ports } from '../ports';
import { pointAtEmulators } from './environment';

/** The Admin SDK on the emulators, for running handlers outside the Functions emulator. */
export function emulatedBackend(ports: Ports): Backend {
  pointAtEmulators(ports);
  const app = getApps()[0] ?? initializeApp({ projectId });
  return { db: getFirestore(app), auth: getAuth(app) };
}
