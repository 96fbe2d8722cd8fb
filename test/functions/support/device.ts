import { deleteApp, initializeApp, setLogLevel } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDoc, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { loopback, projectId } from '../../../dev/ports';
import { addressFor } from '../../../src/domain/text';
import { ports } from '../../support/emulators';

// The SDK would log each refusal that a test expects.
setLogLevel('error');

const apps = [];
afterAll(() => Promise.all(apps.map(deleteApp)));

/** A phone: the client SDK, with real tokens, the rules and the callable endpoints. */
export function device() {
  const app = initializeApp({ projectId, apiKey: 'unused' }, randomUUID());
  apps.push(app);
  const [auth, db, functions] = [getAuth(app), getFirestore(app), getFunctions(app)];
  connectAuthEmulator(auth, `http://${loopback}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, loopback, ports.firestore);
  connectFunctionsEmulator(functions, loopback, ports.functions);

  return {
    signIn: async (login, password) =>
      (await signInWithEmailAndPassword(auth, addressFor(login), password)).user.uid,
    call: async (name, request) => (await httpsCallable(functions, name)(request)).data,
    read: async (path) => (await getDoc(doc(db, path))).data(),
  };
}
