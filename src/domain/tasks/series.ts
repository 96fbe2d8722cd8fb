import type { Series, Task } from '../model/task';
import type { Millis } from '../model/time';
import { taskCount } from './dates';

export type TaskStage = 'scheduled' | 'open' | 'pastDue' | 'closed';

/** The tasks of the latest repeat that has opened: one for each plan and time zone. */
export function currentTasks(tasks: readonly Task[], now: Millis): Task[] {
  const opened = tasks.filter(({ opensAt }) => opensAt <= now).map(({ occurrence }) => occurrence);
  return tasks.filter(({ occurrence }) => occurrence === Math.max(...opened));
}

/** How one repeat stands. It is closed only when it is closed for every batch. */
export function repeatStage(tasks: readonly Task[], now: Millis): TaskStage {
  const published = tasks.filter(({ status }) => status === 'published');
  if (published.length === 0) return 'closed';
  if (published.every(({ opensAt }) => opensAt > now)) return 'scheduled';
  return published.some(({ dueAt }) => dueAt >= now) ? 'open' : 'pastDue';
}

/** Series with repeats to come go first, so that one begun in June is not pages deep by March. */
export function runningFirst(running: readonly Series[], newest: readonly Series[]): Series[] {
  const live = running
    .filter(({ status }) => status === 'published')
    .sort((a, b) => b.createdAt - a.createdAt);
  return [...new Map([...live, ...newest].map((series) => [series.id, series])).values()];
}

/** A series stands as its `current` repeat does, but stays open between one repeat and the next. */
export function seriesStage(
  { status, form }: Series,
  current: readonly Task[],
  now: Millis,
): TaskStage {
  const [task] = current;
  if (status === 'closed') return 'closed';
  if (!task) return 'scheduled';
  const isLast = task.occurrence + 1 >= (taskCount(form) ?? Infinity);
  return isLast ? repeatStage(current, now) : 'open';
}
