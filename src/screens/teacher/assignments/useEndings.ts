import type { IconName } from '../../../components/Icon';
import { formatWeekday, localDay } from '../../../domain/format';
import type { Batch } from '../../../domain/model/batch';
import type { Task } from '../../../domain/model/task';
import type { Millis } from '../../../domain/model/time';
import { describeAudience } from '../../../domain/tasks/wording';
import { useSession } from '../../../store/hooks';
import type { Listed } from './useTaskList';

/** Something that cannot be undone, and the words that ask for it. */
export interface Ending {
  icon: IconName;
  label: string;
  scope?: string;
  consequence: string;
  confirm: string;
  done: string;
  run: () => Promise<unknown>;
}

const deleting = {
  icon: 'trash-outline',
  label: 'Delete this draft',
  consequence: 'No student has seen it. It cannot be brought back.',
  confirm: 'Delete draft',
  done: 'Draft deleted',
} as const;

const closingTask = {
  icon: 'lock-closed-outline',
  label: 'Close this task',
  consequence:
    'The results stay, but no more answers are taken, not even those waiting on a phone that is offline. It cannot be reopened.',
  confirm: 'Close task',
  done: 'Task closed',
} as const;

const withdrawing = {
  icon: 'arrow-undo-outline',
  label: 'Withdraw this task',
  consequence: 'It has not opened, so it is removed and nobody will have missed it.',
  confirm: 'Withdraw',
  done: 'Task withdrawn',
} as const;

const closingSeries = {
  icon: 'stop-circle-outline',
  label: 'Close the whole series',
  consequence:
    'The results stay. Its tasks take no more answers, and the repeats that have not opened are withdrawn. It cannot be reopened.',
  confirm: 'Close series',
  done: 'Series closed',
} as const;

/** The ways in which a draft, a series, or just `tasks` of that series can be ended. */
export function useEndings(
  { id, status, form }: Listed,
  tasks: Task[],
  batches: Batch[],
  now: Millis,
): Ending[] {
  const { call, backend } = useSession();
  if (status === 'closed') return [];
  if (status === 'draft')
    return [{ ...deleting, run: async () => (await backend()).deleteDraft(id) }];

  const close = (taskId?: string) => call('closeTask', { seriesId: id, taskId });
  const wordsFor = ({ opensAt }: { opensAt: Millis }) =>
    opensAt > now ? withdrawing : closingTask;
  const repeats = form.repeat !== 'none';
  const whole: Ending = { ...(repeats ? closingSeries : wordsFor(form)), run: () => close() };

  const open = tasks.filter((task) => task.status === 'published');
  const batchIds = open.flatMap((task) => task.batchIds);
  if (!open[0] || (!repeats && batchIds.length === form.batchIds.length)) return [whole];
  const part: Ending = {
    ...wordsFor(open[0]),
    scope: `${formatWeekday(localDay(open[0].opensAt))}, for ${describeAudience({ ...form, batchIds }, batches)}`,
    run: () => Promise.all(open.map((task) => close(task.id))),
  };
  return repeats ? [part, whole] : [part];
}
