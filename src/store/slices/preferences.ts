import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DrillPlan } from '../../domain/model/question';

interface Preferences {
  sound: boolean;
  haptics: boolean;
  lastPractice: DrillPlan | null;
  /** The batch whose board and rank a student in several last looked at. */
  boardBatchId: string | null;
}

const initialState: Preferences = {
  sound: true,
  haptics: true,
  lastPractice: null,
  boardBatchId: null,
};

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferences.actions;
