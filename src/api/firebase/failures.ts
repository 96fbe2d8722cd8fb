import { FirebaseError } from 'firebase/app';

import { refusalMessages, type RefusalDetails } from '../../domain/contracts/refusals';
import { asFailure, Failure, type FailureReason } from '../failure';
import { withTimeout } from '../timeout';

const reasonByCode: Record<string, FailureReason> = {
  // An unknown user is `user-not-found` on the emulator and `invalid-credential` in production.
  'auth/wrong-password': 'wrong-password',
  'auth/user-not-found': 'wrong-password',
  'auth/invalid-credential': 'wrong-password',
  'auth/missing-password': 'wrong-password',
  'auth/invalid-email': 'bad-address',
  'auth/email-already-in-use': 'address-taken',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'too-many-tries',
  'auth/user-disabled': 'account-disabled',
  'auth/user-token-expired': 'signed-out',
  'auth/requires-recent-login': 'password-needed',
  'auth/network-request-failed': 'offline',
  // A request that never arrives is reported as `internal`.
  'functions/internal': 'offline',
  'functions/deadline-exceeded': 'offline',
  'functions/unavailable': 'offline',
  'functions/cancelled': 'offline',
  'functions/unauthenticated': 'signed-out',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  aborted: 'offline',
  'permission-denied': 'not-allowed',
};

function isRefusal(details: unknown): details is RefusalDetails {
  if (typeof details !== 'object' || details === null || !('refusal' in details)) return false;
  return typeof details.refusal === 'string' && details.refusal in refusalMessages;
}

export function translate(cause: unknown): Failure {
  if (!(cause instanceof FirebaseError)) return asFailure(cause);
  if ('details' in cause && isRefusal(cause.details)) {
    return new Failure(cause.details.refusal, { message: cause.details.message, cause });
  }
  const reason = reasonByCode[cause.code];
  // A fault on the server is `internal` too. Only the status in its message tells them apart.
  return reason && !cause.message.endsWith('[500]')
    ? new Failure(reason, { cause })
    : asFailure(cause);
}

/** Runs a request to Firebase so that it ends soon, and fails only with a `Failure`. */
export async function request<T>(send: () => Promise<T>, timeoutMs?: number): Promise<T> {
  try {
    return await withTimeout(send(), timeoutMs);
  } catch (error) {
    throw translate(error);
  }
}
