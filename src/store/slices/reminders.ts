import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Millis } from '../../domain/model/time';

interface RemindersState {
  /** This device's push token. Null with no gateway, or with permission denied. */
  token: string | null;
  /** Saved once a visit, or two devices would overwrite each other for ever. */
  tokenSaved: boolean;
  /** The reminders handed to the gateway, so that none is handed over twice. */
  scheduled: string[];
  /** Device time of the sign-in. Reset to null once reminders have first been scheduled. */
  signedInAt: Millis | null;
}

const initialState: RemindersState = {
  token: null,
  tokenSaved: false,
  scheduled: [],
  signedInAt: null,
};

export const reminders = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    signInRecorded(state, { payload }: PayloadAction<Millis>) {
      state.signedInAt = payload;
    },
    pushRegistered(state, { payload }: PayloadAction<string | null>) {
      state.token = payload;
      state.tokenSaved = false;
    },
    pushTokenSaved(state) {
      state.tokenSaved = true;
    },
    scheduleChanged(state, { payload }: PayloadAction<string[]>) {
      state.scheduled = payload;
      state.signedInAt = null;
    },
  },
});

export const { signInRecorded, pushRegistered, pushTokenSaved, scheduleChanged } =
  reminders.actions;
