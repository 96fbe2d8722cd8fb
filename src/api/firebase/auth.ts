import {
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

import type { AuthBackend } from '../backend';
import { failedWith, Failure } from '../failure';
import { request } from './failures';

export function authBackend(auth: Auth): AuthBackend {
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
      request(async () => {
        const { user } = await signInWithEmailAndPassword(auth, address, password);
        return { uid: user.uid, displayName: user.displayName };
      }),

    signUp: (address, password, displayName) =>
      request(async () => {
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
