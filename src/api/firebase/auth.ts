import {
  beforeAuthStateChanged,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  updateProfile,
  type Auth,
} from 'firebase/auth';

import type { AuthBackend, Identity } from '../backend';
import { failedWith, Failure } from '../failure';
import { request } from './failures';

export function authBackend(auth: Auth): AuthBackend {
  // The SDK cannot cancel a timed-out sign-in, whose late response would replace the current user.
  const abandonedEmails = new Set<string>();
  beforeAuthStateChanged(auth, (user) => {
    if (user?.email && abandonedEmails.has(user.email)) {
      throw new Error(`Sign-in for uid ${user.uid} completed after its request timed out.`);
    }
  });

  function requestSignIn(email: string, authenticate: () => Promise<Identity>) {
    abandonedEmails.delete(email);
    return request(authenticate).catch((error: unknown) => {
      abandonedEmails.add(email);
      throw error;
    });
  }

  function signedIn() {
    if (!auth.currentUser) throw new Failure('signed-out');
    return auth.currentUser;
  }

  const confirmPassword = (password: string) =>
    request(async () => {
      await auth.authStateReady();
      const user = signedIn();
      const credential = EmailAuthProvider.credential(user.email ?? '', password);
      await reauthenticateWithCredential(user, credential);
    });

  return {
    signIn: (address, password) =>
      requestSignIn(address, async () => {
        const { user } = await signInWithEmailAndPassword(auth, address, password);
        return { uid: user.uid, displayName: user.displayName };
      }),

    signUp: (address, password, displayName) =>
      requestSignIn(address, async () => {
        const { user } = await createUserWithEmailAndPassword(auth, address, password);
        await updateProfile(user, { displayName });
        return { uid: user.uid, displayName };
      }),

    signOut: () => signOut(auth),

    sendResetMail: (address) =>
      request(() => sendPasswordResetEmail(auth, address)).catch((error: unknown) => {
        // Whether an address has an account is nobody else's business.
        if (!failedWith(error, 'wrong-password')) throw error;
      }),

    confirmPassword,

    async setPassword(password) {
      await request(() => updatePassword(signedIn(), password));
      await confirmPassword(password);
    },

    watchSignOut: (onSignedOut) =>
      onAuthStateChanged(auth, (user) => {
        if (!user) onSignedOut();
      }),
  };
}
