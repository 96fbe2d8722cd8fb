import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Attempt, FinishedAttempt } from '../../domain/model/attempt';
import type { RootState } from '../store';
import { attemptConfirmed, selectUploads, type Upload } from './uploads';

interface ResultsState {
  /** The latest attempts that the server has confirmed, newest first. */
  confirmed: Attempt[];
  rerun: FinishedAttempt | null;
}

const ATTEMPTS_KEPT = 30;
const QUESTIONS_KEPT = 1000;

const initialState: ResultsState = { confirmed: [], rerun: null };

export const results = createSlice({
  name: 'results',
  initialState,
  reducers: {
    rerunFinished(state, { payload }: PayloadAction<FinishedAttempt>) {
      state.rerun = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(attemptConfirmed, (state, { payload }) => {
      let questions = 0;
      state.confirmed = [payload, ...state.confirmed.filter(({ id }) => id !== payload.id)]
        .slice(0, ATTEMPTS_KEPT)
        .filter(({ total }) => (questions += total) <= QUESTIONS_KEPT);
    }),
});

export const { rerunFinished } = results.actions;

type ResultOnDevice =
  Upload | { state: 'confirmed'; attempt: Attempt } | { state: 'rerun'; attempt: FinishedAttempt };

/** Every result that opens with no connection: the queue first, then those confirmed. */
export const selectResultsOnDevice = createSelector(
  [selectUploads, (state: RootState) => state.results],
  (queued, { confirmed, rerun }): ResultOnDevice[] => [
    ...queued,
    ...confirmed.map((attempt) => ({ state: 'confirmed' as const, attempt })),
    ...(rerun ? [{ state: 'rerun' as const, attempt: rerun }] : []),
  ],
);
