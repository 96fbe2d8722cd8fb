import type { CallName, CallReply, CallRequest } from '../domain/contracts/calls';
import type { Draft } from '../domain/model/task';
import type { Failure } from './failure';
import type { Read } from './reads/read';

export interface Identity {
  uid: string;
  /** The name given at sign-up, which lets an interrupted registration finish. */
  displayName: string | null;
}

export interface Observer<Result> {
  /** Only ever what the server has confirmed. */
  onResult(result: Result): void;
  /** Not in step with the server, for a moment or for days. */
  onInterrupted(): void;
  /** The listener has ended. */
  onFailure(failure: Failure): void;
}

export interface AuthBackend {
  signIn(address: string, password: string): Promise<Identity>;
  signUp(address: string, password: string, displayName: string): Promise<Identity>;
  signOut(): Promise<void>;
  sendResetMail(address: string): Promise<void>;
  confirmPassword(password: string): Promise<void>;
  setPassword(password: string): Promise<void>;
  /** Calls back when there is no longer a sign-in, as after a password reset. */
  watchSignOut(onSignedOut: () => void): () => void;
}

export interface DocumentBackend {
  get<Result>(read: Read<Result>): Promise<Result>;
  watch<Result>(read: Read<Result>, observer: Observer<Result>): () => void;
  saveDraft(draft: Draft): Promise<void>;
  deleteDraft(draftId: string): Promise<void>;
  savePushToken(uid: string, token: string | null): Promise<void>;
  /** Makes listeners try again now and not at the end of Firestore's own back-off. */
  reconnect(): Promise<void>;
}

export type Call = <Name extends CallName>(
  name: Name,
  request: CallRequest<Name>,
) => Promise<CallReply<Name>>;

/** One account's connection to the server. Every method rejects with a `Failure`. */
export interface Backend extends AuthBackend, DocumentBackend {
  call: Call;
  /** Frees the connection. The sign-in stays stored. */
  close(): Promise<void>;
}
