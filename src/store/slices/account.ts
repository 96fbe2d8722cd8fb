import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { commonReads } from '../../api/reads/common';
import type { Millis } from '../../domain/model/time';
import type { User } from '../../domain/model/user';
import type { AppThunk, RootState } from '../store';

interface AccountState {
  user: User | null;
  /** The server's clock minus the device's. */
  clockError: number;
  lastServerTime: Millis;
  offline: boolean;
}

const initialState: AccountState = { user: null, clockError: 0, lastServerTime: 0, offline: false };

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userReceived(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    clockRead(state, { payload }: PayloadAction<{ server: Millis; device: Millis }>) {
      state.clockError = payload.server - payload.device;
      state.lastServerTime = payload.server;
    },
    connectionChanged(state, { payload }: PayloadAction<'online' | 'offline'>) {
      state.offline = payload === 'offline';
    },
  },
});

export const { userReceived, connectionChanged } = account.actions;

export const selectStudent = ({ account: { user } }: RootState) =>
  user?.role === 'student' ? user : null;

export const selectOffline = (state: RootState) => state.account.offline;

export const selectIsClockSynced = (state: RootState) => state.account.lastServerTime > 0;

/** Fetches the user document once, independently of its listener. */
export const fetchUser =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { uid, get }) => {
    const user = await get(commonReads.user(uid));
    if (user) dispatch(userReceived(user));
  };

export const readServerClock =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { call, services }) => {
    // Connecting and cold starts fall before the server reads its clock, so the reply is closest.
    const { now } = await call('serverTime', {});
    dispatch(account.actions.clockRead({ server: now, device: services.now() }));
  };

/** The time by the server's clock, as well as the device can tell. */
export const trueNow =
  (): AppThunk<Millis> =>
  (_, getState, { services }) =>
    services.now() + getState().account.clockError;
