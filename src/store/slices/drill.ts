import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { failedWith, Failure } from '../../api/failure';
import type { Services } from '../../api/services';
import {
  advance,
  attemptOf,
  beginRun,
  reopen,
  type DrillSetup,
  type Moment,
  type Run,
} from '../../domain/drill/run';
import type { Task } from '../../domain/model/task';
import { assertUploadsPersisted, handIn } from '../queue';
import type { AppThunk, RootState } from '../store';
import { questionsOf } from './downloads';
import { rerunFinished } from './results';
import { selectUploads } from './uploads';

const initialState: { run: Run | null } = { run: null };

export const drill = createSlice({
  name: 'drill',
  initialState,
  reducers: {
    runChanged(state, { payload }: PayloadAction<Run>) {
      state.run = payload;
    },
    runPutAway(state, { payload: id }: PayloadAction<string>) {
      if (state.run?.id === id) state.run = null;
    },
  },
});

const { runChanged, runPutAway } = drill.actions;

/** The drill under way, if there is one. */
export const selectRun = ({ drill: { run } }: RootState) => (run?.finishedAt === null ? run : null);

const momentOf = (services: Services): Moment => ({
  wall: services.now(),
  steady: services.steadyNow(),
});

/** Saves the run. If it has ended, its result is in the store by the time this returns. */
const save =
  (run: Run): AppThunk =>
  (dispatch) => {
    if (run.finishedAt === null) return void dispatch(runChanged(run));

    const attempt = attemptOf(run, run.finishedAt);
    const { origin } = run;
    if (!attempt || origin.mode === 'rerun') {
      if (attempt) dispatch(rerunFinished(attempt));
      return void dispatch(runPutAway(run.id));
    }
    // The run stays stored until the queue has it, so that dying in between loses nothing.
    void dispatch(handIn({ ...attempt, origin })).then(
      (stored) => stored && dispatch(runPutAway(run.id)),
    );
    dispatch(runChanged(run));
  };

/** Brings the run up to now and then, unless its time ran out first, makes `change` to it. */
export const updateRun =
  (change: (run: Run) => Run = (run) => run): AppThunk =>
  (dispatch, getState, { services }) => {
    const run = selectRun(getState());
    if (!run) return;
    const current = advance(run, momentOf(services));
    dispatch(save(current.finishedAt === null ? change(current) : current));
  };

export const finishDrill = () => updateRun((run) => ({ ...run, finishedAt: run.seenAt.wall }));

/** After a restart: carries the stored drill on, or hands it in if its time is up. */
export const reopenDrill =
  (): AppThunk =>
  (dispatch, getState, { services }) => {
    const { run } = getState().drill;
    if (!run) return;
    // The app can be killed after the attempt is stored but before the run is stored as finished.
    const isQueued = selectUploads(getState()).some(({ attempt }) => attempt.id === run.id);
    if (isQueued) dispatch(runPutAway(run.id));
    else dispatch(save(reopen(run, momentOf(services))));
  };

/** A drill already under way is handed in as it stands. */
export const startDrill =
  (setup: DrillSetup): AppThunk =>
  (dispatch, getState, { services }) => {
    // The persisted run is the only durable copy of an attempt that the queue failed to store.
    dispatch(assertUploadsPersisted());
    dispatch(finishDrill());
    const { lastServerTime } = getState().account;
    dispatch(runChanged(beginRun(services.newId(), setup, momentOf(services), lastServerTime)));
  };

export const startTask =
  (task: Task): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const { id: taskId, kind, dueAt, title, plan } = task;
    const questions = await dispatch(questionsOf(task)).catch((cause: unknown) => {
      throw failedWith(cause, 'offline') ? new Failure('not-downloaded', { cause }) : cause;
    });
    dispatch(
      startDrill({ origin: { mode: 'assigned', taskId, kind, dueAt }, title, plan, questions }),
    );
  };
