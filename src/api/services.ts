import type { Millis } from '../domain/model/time';
import type { Backend } from './backend';
import type { PushGateway } from './push';
import type { Cipher, KeyValueStore } from './storage/types';

/** Everything outside the app. An entry point builds these and hands them in. */
export interface Services {
  /** Opens the sign-in named `slot`. On phones its tokens are kept in `vault`. */
  connect(slot: string, vault: KeyValueStore): Promise<Backend>;
  storage: KeyValueStore;
  openCipher(): Promise<Cipher>;
  /** Calls back when the connection may have changed, or the app returns to the foreground. */
  onWake(handler: () => void): () => void;
  /** Calls `listener` when the app leaves the foreground. Returns an unsubscribe function. */
  addBackgroundListener(listener: () => void): () => void;
  /** Deletes any class list or login cards that a crash left on the device. */
  removeLeftoverFiles(): void;
  newId(): string;
  now(): Millis;
  /** A clock that cannot be set, counted from an arbitrary start. */
  steadyNow(): number;
  push?: PushGateway;
}
