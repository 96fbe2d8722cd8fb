import { DAY, HOUR } from '../calendar';
import type { Task } from '../model/task';
import type { Millis } from '../model/time';
import { stageOf, type Homework } from './homework';

export type ReminderKind = 'new-task' | 'due-soon';

export interface TaskReminder {
  kind: ReminderKind;
  task: Task;
  at: Millis;
}

const announcedAt = (task: Task) => Math.max(task.opensAt, task.createdAt);

/** Three hours ahead, or for a short task the last quarter of its time. */
const dueSoonAt = (task: Task) =>
  task.dueAt - Math.min(3 * HOUR, Math.round((task.dueAt - announcedAt(task)) / 4));

/** Every reminder that still has a point, whether its time has come or not. */
export function remindersFor(homework: Homework[], now: Millis): TaskReminder[] {
  return homework
    .filter((item) => ['open', 'upcoming'].includes(stageOf(item, now)))
    .flatMap(({ task }): TaskReminder[] => [
      // Someone who first sees a task in its last hours needs one reminder, not two.
      ...(now < dueSoonAt(task)
        ? [{ kind: 'new-task' as const, task, at: announcedAt(task) }]
        : []),
      { kind: 'due-soon', task, at: dueSoonAt(task) },
    ]);
}

/** The reminder that Home shows beside a task now. */
export function standingReminder(item: Homework, now: Millis): ReminderKind | null {
  if (stageOf(item, now) !== 'open') return null;
  if (now >= dueSoonAt(item.task)) return 'due-soon';
  return now < announcedAt(item.task) + DAY ? 'new-task' : null;
}
