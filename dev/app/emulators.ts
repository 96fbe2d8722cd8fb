import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';

import type { Backend } from '../../src/api/backend';
import { backendOver, openFirebase } from '../../src/api/firebase/connect';
import type { KeyValueStore } from '../../src/api/storage/types';
import { portsFrom, projectId } from '../ports';

const project = { projectId, apiKey: 'demo', appId: 'demo', authDomain: 'localhost' };

export function connectToEmulators(slot: string, vault: KeyValueStore): Backend {
  // The emulators stand beside whatever served the app.
  const { hostname, port } =
    Platform.OS === 'web' ? location : new URL(`http://${Constants.expoConfig?.hostUri}`);
  const ports = portsFrom(Number(port));
  const clients = openFirebase(project, slot, vault);
  connectAuthEmulator(clients.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.db, hostname, ports.firestore);
  connectFunctionsEmulator(clients.functions, hostname, ports.functions);
  return backendOver(clients);
}
