import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { CACHE } from '../api/storage/keys';
import { withoutDeepChecks, type Persist } from './persistence';
import { account } from './slices/account';
import { downloads } from './slices/downloads';
import { drill } from './slices/drill';
import { preferences } from './slices/preferences';
import { reads, withinStorageBudget } from './slices/reads';
import { reminders } from './slices/reminders';
import { results } from './slices/results';
import { uploads } from './slices/uploads';
import type { Tools } from './tools';

const rootReducer = (persist: Persist) =>
  combineReducers({
    account: persist(account.name, account.reducer, {
      whitelist: ['user', 'clockError', 'lastServerTime'],
    }),
    // The throttle lets a typed digit paint before the run is serialized and encrypted.
    drill: persist(drill.name, drill.reducer, { throttle: 40 }),
    preferences: persist(preferences.name, preferences.reducer),
    reminders: persist(reminders.name, reminders.reducer),
    uploads: uploads.reducer,
    downloads: persist(CACHE + downloads.name, downloads.reducer),
    results: persist(CACHE + results.name, results.reducer),
    reads: persist(CACHE + reads.name, reads.reducer, {
      whitelist: ['entries'],
      transforms: [withinStorageBudget],
      // Each write encrypts the whole cache, so it waits until a screen has usually finished loading.
      throttle: 1000,
    }),
  });

/** Each signed-in account has a store of its own. */
export const createAccountStore = (persist: Persist, tools: Tools) =>
  configureStore({
    reducer: rootReducer(persist),
    middleware: (defaults) => defaults({ ...withoutDeepChecks, thunk: { extraArgument: tools } }),
    devTools: false,
  });

export type RootState = ReturnType<ReturnType<typeof rootReducer>>;
export type AccountStore = ReturnType<typeof createAccountStore>;
export type AppDispatch = AccountStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Tools, UnknownAction>;
