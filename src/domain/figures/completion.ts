import type { AttemptLine } from '../model/attempt';
import type { Enrollment, StudentMonth } from '../model/rollup';
import type { CalendarEntry, CalendarMonth } from '../model/task';
import type { DayKey, Millis } from '../model/time';
import { linesOf } from './attempts';
import { inRange, type DayRange } from './range';

type SetTask = Pick<CalendarEntry, 'dueAt' | 'closedAt' | 'studentIds'>;

/** A student on the roster, with their share of the months that were read. */
export interface StudentRecord {
  student: Enrollment;
  /** Oldest first. */
  lines: AttemptLine[];
  done: NonNullable<StudentMonth['done']>;
}

/** Counts each student once for each task, however many attempts they made. */
export interface Completion {
  done: number;
  of: number;
}

export function recordsOf(
  roster: readonly Enrollment[],
  months: readonly StudentMonth[],
): StudentRecord[] {
  const byStudent = new Map<string, StudentMonth[]>(roster.map(({ studentId }) => [studentId, []]));
  for (const month of months) byStudent.get(month.studentId)?.push(month);
  return roster.map((student) => {
    const own = byStudent.get(student.studentId) ?? [];
    const done = Object.fromEntries(own.flatMap((month) => Object.entries(month.done ?? {})));
    return { student, lines: linesOf(own), done };
  });
}

/** A task that was due or closed before a student joined is not theirs. */
export function isSetFor(
  task: SetTask,
  { studentId, joinedAt }: Pick<Enrollment, 'studentId' | 'joinedAt'>,
): boolean {
  return (
    joinedAt <= Math.min(task.dueAt, task.closedAt ?? Infinity) &&
    (task.studentIds?.includes(studentId) ?? true)
  );
}

/** Whether a task counts in a range: it is due then, or it is running now and today is in the range. */
export function countsIn(task: CalendarEntry, range: DayRange, today: DayKey): boolean {
  const running = task.dueDay > today && task.closedAt === null;
  return inRange(task.dueDay, range) || (running && inRange(today, range));
}

/** The opened tasks that count in a range, by due date. */
export function tasksIn(
  calendar: readonly CalendarMonth[],
  range: DayRange,
  { now, today }: { now: Millis; today: DayKey },
): CalendarEntry[] {
  return calendar
    .flatMap(({ tasks }) => Object.values(tasks))
    .filter((task) => task.opensAt <= now && countsIn(task, range, today))
    .sort((a, b) => a.dueAt - b.dueAt || (a.taskId < b.taskId ? -1 : 1));
}

/** Late work counts as done. */
export function completionOf(
  tasks: readonly (SetTask & { taskId: string })[],
  records: readonly StudentRecord[],
): Completion {
  const completion = { done: 0, of: 0 };
  for (const { student, done } of records) {
    const theirs = tasks.filter((task) => isSetFor(task, student));
    completion.of += theirs.length;
    completion.done += theirs.filter(({ taskId }) => done[taskId]).length;
  }
  return completion;
}

export const rateOf = ({ done, of }: Completion): number | null => (of > 0 ? done / of : null);

/** Late work has still missed its due date. A task closed before it fell due is missed by nobody. */
export function missedTasks(
  tasks: readonly CalendarEntry[],
  { student, done }: StudentRecord,
  now: Millis,
): CalendarEntry[] {
  return tasks.filter(
    (task) =>
      task.dueAt < now &&
      task.dueAt <= (task.closedAt ?? Infinity) &&
      isSetFor(task, student) &&
      (done[task.taskId]?.late ?? true),
  );
}

/**
 * When a task last opened or became overdue. Every figure is the same then as at `now`, so a screen
 * that passes this time need not work them out afresh at each tick.
 */
export function lastChangeBy(calendar: readonly CalendarMonth[], now: Millis): Millis {
  return calendar
    .flatMap(({ tasks }) => Object.values(tasks))
    .flatMap(({ opensAt, dueAt }) => [opensAt, dueAt + 1])
    .reduce((latest, at) => (at <= now ? Math.max(latest, at) : latest), 0);
}
