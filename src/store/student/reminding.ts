import { shallowEqual } from 'react-redux';

import { withTimeout } from '../../api/timeout';
import type { Reminder } from '../../api/push';
import { remindersFor, type TaskReminder } from '../../domain/homework/reminders';
import type { User } from '../../domain/model/user';
import { selectIsClockSynced, trueNow } from '../slices/account';
import { pushRegistered, pushTokenSaved, scheduleChanged } from '../slices/reminders';
import type { AppThunk } from '../store';
import { selectHomework, selectHomeworkIsLive } from './homework';

const SIGN_OUT_TIMEOUT_MS = 3000;

/** It names the child, since siblings share the device. */
function worded({ kind, task, at }: TaskReminder, user: User, clockError: number): Reminder {
  return {
    id: `${user.id}/${task.id}/${kind}`,
    studentId: user.id,
    taskId: task.id,
    kind,
    title: `${kind === 'new-task' ? 'New task' : 'Due soon'} for ${user.displayName}`,
    body: task.title,
    at: at - clockError,
  };
}

export const registerForPush =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { services, fetchMissing }) => {
    // Reminders show on Home regardless, so a gateway that fails is no worse than a "no".
    const token = (await services.push?.register().catch(() => null)) ?? null;
    dispatch(pushRegistered(token));
    await fetchMissing();
  };

/** The user holds the token of the device on which they were last active. */
export const savePushToken =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { uid, backend }) => {
    const { token, tokenSaved } = getState().reminders;
    if (!token || tokenSaved || !selectHomeworkIsLive(getState())) return;
    if (getState().account.user?.fcmToken !== token)
      await (await backend()).savePushToken(uid, token);
    dispatch(pushTokenSaved());
  };

/** Hands the gateway each reminder once, and takes back those for work that is done or gone. */
export const refreshReminders =
  (): AppThunk<Promise<unknown>> =>
  async (dispatch, getState, { services: { push } }) => {
    const state = getState();
    const { user, clockError } = state.account;
    const { token, scheduled, signedInAt } = state.reminders;
    const homework = selectHomework(state);
    if (!push || !token || !user || !homework) return;

    const expected = remindersFor(homework, dispatch(trueNow())).map((due) =>
      worded(due, user, clockError),
    );
    const isLive = selectHomeworkIsLive(state) && selectIsClockSynced(state);
    // Stored lists may be behind or missing. They can show that work is done, and no more.
    const isSettled = (id: string) =>
      isLive || homework.some(({ task }) => id.startsWith(`${user.id}/${task.id}/`));
    const stale = scheduled.filter((id) => isSettled(id) && !expected.some((due) => due.id === id));
    const fresh = isLive ? expected.filter(({ id }) => !scheduled.includes(id)) : [];

    const next = [...scheduled.filter((id) => !stale.includes(id)), ...fresh.map(({ id }) => id)];
    if (!shallowEqual(next, scheduled) || (isLive && signedInAt)) dispatch(scheduleChanged(next));
    // Sign-out erases `scheduled`, so a reminder older than `signedInAt` may be a duplicate.
    const undelivered = fresh.filter(({ at }) => at >= (signedInAt ?? -Infinity));
    return Promise.allSettled([
      ...stale.map(async (id) => push.cancel(id)),
      ...undelivered.map(async (reminder) => push.schedule(reminder)),
    ]);
  };

/** Signing out must work offline too, so this tries briefly and never fails. */
export const stopReminders =
  (stillSignedIn: boolean): AppThunk<Promise<unknown>> =>
  (dispatch, getState, { uid, services: { push }, backend }) => {
    const { token, scheduled } = getState().reminders;
    dispatch(pushRegistered(null));
    const isCurrentToken = (getState().account.user?.fcmToken ?? token) === token;
    const clearToken = async () => (await backend()).savePushToken(uid, null);
    return Promise.allSettled([
      ...scheduled.map(async (id) => push?.cancel(id)),
      token && isCurrentToken && stillSignedIn && withTimeout(clearToken(), SIGN_OUT_TIMEOUT_MS),
    ]);
  };
