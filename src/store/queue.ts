import { asFailure, failedWith, Failure } from '../api/failure';
import { storageKeys } from '../api/storage/keys';
import type { CallRequest } from '../domain/contracts/calls';
import type { Refusal } from '../domain/contracts/refusals';
import type { Millis } from '../domain/model/time';
import { FORMAT_VERSION } from './persistence';
import { readServerClock } from './slices/account';
import {
  attemptConfirmed,
  selectUploads,
  selectWaiting,
  storingFailed,
  uploadDropped,
  uploadsPut,
  type QueuedAttempt,
  type Upload,
} from './slices/uploads';
import type { AppThunk } from './store';

/** Any other failure, an ended sign-in included, leaves the attempt waiting. */
const finalRefusals: Refusal[] = ['task-closed', 'test-taken', 'not-your-task', 'malformed'];

const REFUSED_KEPT = 20;

export const uploadKey = (uid: string, attemptId: string) =>
  storageKeys.uploadPrefix(uid) + attemptId;

export const loadUploads =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { uid, vault, onStorageTrouble }) => {
    const prefix = storageKeys.uploadPrefix(uid);
    const keys = (await vault.getAllKeys()).filter((key) => key.startsWith(prefix));
    const load = async (key: string): Promise<Upload[]> => {
      try {
        const stored = await vault.getItem(key);
        return stored ? [(JSON.parse(stored) as { upload: Upload }).upload] : [];
      } catch (error) {
        if (!failedWith(error, 'storage-damaged')) throw error;
        // A broken seal never opens again, and would otherwise be reported at every start.
        await vault.removeItem(key);
        onStorageTrouble(asFailure(error));
        return [];
      }
    };
    dispatch(uploadsPut((await Promise.all(keys.map(load))).flat()));
  };

/** Resolves to whether it reached storage. If not, it is still sent from memory. */
const keep =
  (upload: Upload): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { uid, vault, onStorageTrouble }) => {
    dispatch(uploadsPut([upload]));
    try {
      const stored = JSON.stringify({ version: FORMAT_VERSION, upload });
      await vault.setItem(uploadKey(uid, upload.attempt.id), stored);
      return true;
    } catch (error) {
      dispatch(storingFailed(upload.attempt.id));
      onStorageTrouble(asFailure(error));
      return false;
    }
  };

/** Queues an attempt, which is in the store by the time this returns. Safe to repeat. */
export const handIn =
  (attempt: QueuedAttempt): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { sendUploads }) => {
    const queued = selectUploads(getState());
    const turn = (queued.at(-1)?.turn ?? 0) + 1;
    const known = queued.find((upload) => upload.attempt.id === attempt.id);
    const stored = dispatch(keep(known ?? { state: 'waiting', turn, attempt }));
    void sendUploads();
    return stored;
  };

export const discardRefused =
  (attemptId: string): AppThunk<Promise<void>> =>
  async (dispatch, _, { uid, vault }) => {
    dispatch(uploadDropped(attemptId));
    await vault.removeItem(uploadKey(uid, attemptId));
  };

function requestFor(attempt: QueuedAttempt, sentAt: Millis): CallRequest<'submitAttempt'> {
  const { id, origin, plan, answers, startedAt, finishedAt, lastServerTime } = attempt;
  const questions = attempt.questions.map(({ operator, operands }) => ({ operator, operands }));
  const source =
    origin.mode === 'assigned'
      ? { mode: origin.mode, taskId: origin.taskId }
      : { ...origin, plan, questions };
  return { clientId: id, source, answers, startedAt, finishedAt, lastServerTime, sentAt };
}

const send =
  (upload: Upload): AppThunk<Promise<void>> =>
  async (dispatch, getState, { uid, vault, services, backend, call, flush }) => {
    try {
      // Loaded first, because any delay after `sentAt` would be taken for clock error.
      await backend();
      dispatch(
        attemptConfirmed(await call('submitAttempt', requestFor(upload.attempt, services.now()))),
      );
    } catch (error) {
      const reason = finalRefusals.find((refusal) => failedWith(error, refusal));
      if (!reason) throw error;
      await dispatch(keep({ ...upload, state: 'refused', reason }));
      const refused = selectUploads(getState()).filter(({ state }) => state === 'refused');
      for (const { attempt } of refused.slice(0, -REFUSED_KEPT)) {
        await dispatch(discardRefused(attempt.id));
      }
      return;
    }
    await flush();
    await vault.removeItem(uploadKey(uid, upload.attempt.id));
  };

/** Gives storage another chance at attempts that it had no room for. */
const keepUnstored = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  for (const { unstored, ...upload } of selectWaiting(getState())) {
    if (unstored) await dispatch(keep(upload));
  }
};

/** Throws `storage-full` if a queued attempt exists only in memory. */
export const assertUploadsPersisted = (): AppThunk => (_, getState) => {
  if (selectWaiting(getState()).some(({ unstored }) => unstored)) throw new Failure('storage-full');
};

/** Sends what is waiting, oldest first. Rejects if any of it still waits. */
export const sendWaiting = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(keepUnstored());
  let setback: Failure | undefined;
  for (const upload of selectWaiting(getState())) {
    try {
      await dispatch(send(upload));
    } catch (error) {
      setback = asFailure(error);
      // If the server answers this, the trouble lies with that attempt and the rest can go.
      await dispatch(readServerClock());
    }
  }
  if (setback) throw setback;
};
