import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { Failure } from '../../api/failure';
import { commonReads } from '../../api/reads/common';
import type { Question } from '../../domain/model/question';
import type { Task } from '../../domain/model/task';
import type { AppThunk } from '../store';
import { userReceived } from './account';

interface Download {
  batchIds: string[];
  questions: Question[];
}

const initialState: { byTask: Record<string, Download> } = { byTask: {} };

export const downloads = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloaded(
      state,
      { payload: { taskId, ...download } }: PayloadAction<Download & { taskId: string }>,
    ) {
      state.byTask[taskId] = download;
    },
    downloadsDropped(state, { payload: taskIds }: PayloadAction<string[]>) {
      for (const taskId of taskIds) delete state.byTask[taskId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userReceived, ({ byTask }, { payload: user }) => {
      for (const [taskId, { batchIds }] of Object.entries(byTask)) {
        if (!batchIds.some((batchId) => user.batchIds.includes(batchId))) delete byTask[taskId];
      }
    }),
});

export const { downloadsDropped } = downloads.actions;

/** A task's questions, from the device if they are there. */
export const questionsOf =
  ({ id: taskId, batchIds }: Task): AppThunk<Promise<Question[]>> =>
  async (dispatch, getState, { get }) => {
    const stored = getState().downloads.byTask[taskId];
    if (stored) return stored.questions;

    const set = await get(commonReads.questionSet(taskId));
    if (!set) throw new Failure('not-found');
    dispatch(downloads.actions.downloaded({ taskId, batchIds, questions: set.questions }));
    return set.questions;
  };
