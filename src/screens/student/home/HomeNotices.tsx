import { useEffect } from 'react';

import { Notice } from '../../../components/Notice';
import { useToast } from '../../../components/overlays/Toast';
import { plural } from '../../../domain/format';
import type { Homework } from '../../../domain/homework/homework';
import { standingReminder } from '../../../domain/homework/reminders';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectRun } from '../../../store/slices/drill';
import { selectUploads, selectWaiting } from '../../../store/slices/uploads';
import { useNow } from '../../shared/useNow';
import { usePendingPoints } from './usePendingPoints';

/** Worked out from the tasks themselves, so it shows with or without permission for push. */
export function ReminderNotice({ homework }: { homework: Homework[] }) {
  const now = useNow();
  const reminders = homework.map((item) => standingReminder(item, now));
  const fresh = reminders.filter((kind) => kind === 'new-task').length;
  const due = reminders.filter((kind) => kind === 'due-soon').length;
  const parts = [
    fresh && plural(fresh, 'new task'),
    due && `${plural(due, 'task')} due soon`,
  ].filter(Boolean);
  return (
    <Notice
      kind={due ? 'warning' : 'info'}
      icon="notifications"
      message={parts.length > 0 ? `You have ${parts.join(' and ')}.` : null}
    />
  );
}

/** Announces a reminder that arrives while the app is open, but never in the middle of a drill. */
export function usePushToasts() {
  const { uid, services, store } = useSession();
  const toast = useToast();
  useEffect(
    () =>
      services.push?.onReceive(({ studentId, title }) => {
        if (studentId === uid && !selectRun(store.getState())) toast(title, 'info');
      }),
    [uid, services, store, toast],
  );
}

export function UploadsNotice({ onPress }: { onPress(): void }) {
  const waiting = useAppSelector((state) => selectWaiting(state).length);
  const refused = useAppSelector((state) => selectUploads(state).length) - waiting;
  const pendingPoints = usePendingPoints();
  const parts = [
    waiting && `${plural(waiting, 'drill')} waiting to be sent.`,
    pendingPoints && `${plural(pendingPoints, 'point')} pending.`,
    refused && `${plural(refused, 'drill')} could not be handed in.`,
  ].filter(Boolean);
  return (
    <Notice
      kind={refused ? 'warning' : 'info'}
      icon="cloud-upload-outline"
      message={parts.join(' ') || null}
      action={{ label: 'View', onPress }}
    />
  );
}
