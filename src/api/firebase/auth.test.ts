import { deleteApp, initializeApp } from 'firebase/app';

import { loopback } from '../../../dev/ports';
import { ports } from '../../../test/support/emulators';
import { REQUEST_TIMEOUT_MS } from '../timeout';

jest.useFakeTimers();

const SLOW_EMAIL = 'slow@example.com';

const createResponse = (body) => ({ ok: true, json: async () => body });

/** Mocks Auth's sign-in and lookup endpoints. Sign-in for `SLOW_EMAIL` responds after the timeout. */
async function mockFetch(_url, { body }) {
  const { email, idToken } = JSON.parse(body);
  if (idToken) {
    const { sub } = JSON.parse(atob(idToken.split('.')[1]));
    return createResponse({ users: [{ localId: sub, email: sub }] });
  }
  if (email === SLOW_EMAIL) {
    await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS + 5000));
  }
  const token = `e30.${btoa(JSON.stringify({ sub: email }))}.`;
  return createResponse({ localId: email, idToken: token, refreshToken: 'r', expiresIn: '3600' });
}

async function createAuthBackend() {
  globalThis.fetch = mockFetch;
  // The SDK captures `fetch` at import time.
  const { connectAuthEmulator, initializeAuth } = await import('firebase/auth');
  const { authBackend } = await import('./auth');
  const auth = initializeAuth(initializeApp({ apiKey: 'unused' }));
  connectAuthEmulator(auth, `http://${loopback}:${ports.auth}`, { disableWarnings: true });
  return { auth, backend: authBackend(auth) };
}

test('a timed-out sign-in does not replace the user who signed in after it', async () => {
  const { auth, backend } = await createAuthBackend();
  const failureReason = backend.signIn(SLOW_EMAIL, 'mango42').catch(({ reason }) => reason);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await failureReason).toBe('offline');

  await backend.signIn('next@example.com', 'mango42');
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(auth.currentUser.email).toBe('next@example.com');
  await deleteApp(auth.app);
});
