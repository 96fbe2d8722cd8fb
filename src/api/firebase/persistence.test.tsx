import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';

import { createPhone, testCipher } from '../../../test/support/app/phone';
import { createVault } from '../storage/vault';
import { createAuthPersistence } from './persistence';

const REFRESH_TOKEN = 'test-refresh-token';

function createAuth(phone) {
  const vault = createVault(phone.services().storage, testCipher);
  const app = initializeApp({ apiKey: 'key' }, 'slot');
  return initializeAuth(app, { persistence: createAuthPersistence(vault) });
}

async function createSignedInPhone() {
  const tokens = { idToken: 'id', refreshToken: REFRESH_TOKEN, expiresIn: '3600' };
  const responseBody = { ...tokens, localId: 's1', users: [{ localId: 's1' }] };
  globalThis.fetch = jest.fn(async () => ({ ok: true, json: async () => responseBody }));

  const phone = createPhone();
  const auth = createAuth(phone);
  await signInWithEmailAndPassword(auth, 'riya@example.com', 'abacus123');
  await deleteApp(auth.app);
  return phone;
}

test('the refresh token is encrypted in storage', async () => {
  const phone = await createSignedInPhone();
  expect([...phone.disk.values()]).toEqual([expect.not.stringContaining(REFRESH_TOKEN)]);
});

test('the session is restored while the device is offline and storage is full', async () => {
  const phone = await createSignedInPhone();
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  phone.storageCapacity = 0;

  const auth = createAuth(phone);
  await auth.authStateReady();
  expect(auth.currentUser?.uid).toBe('s1');
  await deleteApp(auth.app);
});
