import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import type { CallName } from '../../src/domain/contracts/calls';
import type { Refusal, RefusalDetails } from '../../src/domain/contracts/refusals';
import { runCall } from './calls';
import type { Caller, Context } from './core/context';
import { Refused } from './core/refused';

const region = defineString('SUMBEAM_REGION', {
  default: 'us-central1',
  description: 'Where the functions run: near the database, and the same as in the app’s settings.',
});

const app = initializeApp();
const contextNow = (): Context => ({ db: getFirestore(app), auth: getAuth(app), now: Date.now() });

const statuses: Partial<Record<Refusal, FunctionsErrorCode>> = {
  malformed: 'invalid-argument',
  'signed-out': 'unauthenticated',
  'not-allowed': 'permission-denied',
  'not-your-task': 'permission-denied',
  'not-found': 'not-found',
  'code-not-found': 'not-found',
  'too-many-tries': 'resource-exhausted',
};

function callerOf({ auth, rawRequest }: CallableRequest): Caller {
  // A caller can send this header too. Only its last entry is added by Google's front end.
  const forwardedFor = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    uid: auth?.uid ?? null,
    authTime: auth?.token.auth_time ?? 0,
    address: forwardedFor ?? rawRequest.ip ?? '',
  };
}

export function callable(name: CallName, options: CallableOptions = {}) {
  return onCall({ region, ...options }, async (request) => {
    try {
      return await runCall(name, { ...contextNow(), caller: callerOf(request) }, request.data);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      const details: RefusalDetails = { refusal: error.refusal, message: error.message };
      throw new HttpsError(
        statuses[error.refusal] ?? 'failed-precondition',
        error.message,
        details,
      );
    }
  });
}

export function scheduled(schedule: string, job: (context: Context) => Promise<void>) {
  return onSchedule({ region, schedule, timeoutSeconds: 540 }, () => job(contextNow()));
}
