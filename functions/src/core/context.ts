import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { CallName, CallReply, CheckedRequest } from '../../../src/domain/contracts/calls';
import type { Millis } from '../../../src/domain/model/time';

export interface Backend {
  db: Firestore;
  auth: Auth;
}

/** No handler reads the clock, so any of them can be run at any moment of a school year. */
export interface Context extends Backend {
  now: Millis;
}

export interface Caller {
  /** Null when nobody is signed in. */
  uid: string | null;
  /** When the password was last given: the token's `auth_time`, in seconds. */
  authTime: number;
  /** The network address, which a whole class may share. */
  address: string;
}

export interface CallContext extends Context {
  caller: Caller;
}

export type Handler<Name extends CallName> = (
  context: CallContext,
  request: CheckedRequest<Name>,
) => Promise<CallReply<Name>>;
