import type { Backend, Call } from '../api/backend';
import type { Failure } from '../api/failure';
import type { Services } from '../api/services';
import type { KeyValueStore } from '../api/storage/types';

/** What one account's thunks are handed. */
export interface Tools {
  uid: string;
  services: Services;
  vault: KeyValueStore;
  /** Firebase loads on first use, after stored data is already on screen. */
  backend(): Promise<Backend>;
  call: Call;
  get: Backend['get'];
  onStorageTrouble(failure: Failure): void;
  /** Resolves once the store's state has been written out. */
  flush(): Promise<unknown>;
  /** Each starts its work now, keeps at it with back-off, and never rejects. */
  sendUploads(): Promise<void>;
  fetchMissing(): Promise<void>;
}
