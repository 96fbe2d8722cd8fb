import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface RemindersState {
  /** This device's push token. Null with no gateway, or with permission denied. */
  token: string | null;
  /** Saved once a visit, or two devices would overwrite each other for ever. */
  tokenSaved: boolean;
  /** The reminders handed to the gateway, so that none is handed over twice. */
  scheduled: string[];
}

const initialState: RemindersState = { token: null, tokenSaved: false, scheduled: [] };

export const reminders = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    pushRegistered(state, { payload }: PayloadAction<string | null>) {
      state.token = payload;
      state.tokenSaved = false;
    },
    pushTokenSaved(state) {
      state.tokenSaved = true;
    },
    scheduleChanged(state, { payload }: PayloadAction<string[]>) {
      state.scheduled = payload;
    },
  },
});

export const { pushRegistered, pushTokenSaved, scheduleChanged } = reminders.actions;
