import type { Reducer, Store, UnknownAction } from '@reduxjs/toolkit';
import {
  createMigrate,
  getStoredState,
  persistReducer,
  persistStore,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
  type Persistor,
} from 'redux-persist';

import { asFailure, failedWith, type Failure } from '../api/failure';
import type { KeyValueStore } from '../api/storage/types';

/** The version of everything stored on a device. A change of shape raises it and adds a step. */
export const FORMAT_VERSION = 1;

type SliceOptions<State> = Pick<PersistConfig<State>, 'whitelist' | 'throttle' | 'transforms'> & {
  migrations?: MigrationManifest;
};

export type Persist = <State>(
  key: string,
  reducer: Reducer<State>,
  options?: SliceOptions<State>,
) => Reducer<State>;

/** Keeps slices in the vault under `keyPrefix`, one entry each. */
export function createPersistence(
  storage: KeyValueStore,
  keyPrefix: string,
  onTrouble: (failure: Failure) => void,
) {
  let refuse: (error: unknown) => void = () => undefined;

  async function load<State>(config: PersistConfig<State>): Promise<PersistedState> {
    try {
      return (await getStoredState(config)) as PersistedState;
    } catch (error) {
      if (!failedWith(error, 'storage-closed')) {
        onTrouble(asFailure(error));
        return undefined;
      }
      // redux-persist would start afresh and overwrite data that may well open at the next try.
      refuse(error);
      return new Promise(() => undefined);
    }
  }

  const persist: Persist = <State>(
    key: string,
    reducer: Reducer<State>,
    { migrations = {}, ...options }: SliceOptions<State> = {},
  ) =>
    persistReducer<State, UnknownAction>(
      {
        key,
        keyPrefix,
        storage,
        version: FORMAT_VERSION,
        migrate: createMigrate(migrations),
        getStoredState: load,
        // Its default gives up on a slow phone after five seconds, and overwrites likewise.
        timeout: 0,
        writeFailHandler: (error) => onTrouble(asFailure(error)),
        ...options,
      },
      reducer,
    ) as Reducer<State>;

  const restore = (store: Store) =>
    new Promise<Persistor>((resolve, reject) => {
      const persistor = persistStore(store, null, () => resolve(persistor));
      refuse = (error) => {
        persistor.pause();
        reject(error);
      };
    });

  return { persist, restore };
}

/** These walk the whole state on every action, which shows at each key press of a drill. */
export const withoutDeepChecks = { serializableCheck: false, immutableCheck: false } as const;
