import { dayOf } from '../calendar';
import type { AttemptLine } from '../model/attempt';
import { decodeMonth } from '../model/monthEncoding';
import type { Enrollment, StudentMonth, TaskScore } from '../model/rollup';
import type { CalendarEntry, CalendarMonth } from '../model/task';
import type { DayKey, Millis, Zone } from '../model/time';
import { linesOf } from './attempts';
import { during, type DayRange } from './range';

type SetTask = Pick<CalendarEntry, 'dueAt' | 'closedAt' | 'studentIds'>;

/** A student on the roster, with their share of the months that were read. */
export interface StudentRecord {
  student: Enrollment;
  /** Oldest first. */
  lines: AttemptLine[];
  done: Record<string, TaskScore>;
}

/** Counts each student once for each task, however many attempts they made. */
export interface Completion {
  done: number;
  of: number;
}

const entriesOf = (calendar: readonly CalendarMonth[]) =>
  calendar.flatMap(({ tasks }) => Object.values(tasks));

export function recordsOf(
  roster: readonly Enrollment[],
  months: readonly StudentMonth[],
): StudentRecord[] {
  const byStudent = new Map<string, StudentMonth[]>(roster.map(({ studentId }) => [studentId, []]));
  for (const month of months) byStudent.get(month.studentId)?.push(month);
  return roster.map((student) => {
    const own = byStudent.get(student.studentId) ?? [];
    const done = Object.assign({}, ...own.map((month) => decodeMonth(month).done));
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

/** A task counts on the day that it fell due or was closed, and until then on today. */
export interface DatedTask extends CalendarEntry {
  day: DayKey;
}

/** The opened tasks that count in a range, by due date. */
export function tasksIn(
  calendar: readonly CalendarMonth[],
  zone: Zone,
  { range, now, today }: { range: DayRange; now: Millis; today: DayKey },
): DatedTask[] {
  const opened = entriesOf(calendar).filter(({ opensAt }) => opensAt <= now);
  const dated = opened.map((task) => {
    const latest = task.closedAt === null ? today : dayOf(task.closedAt, zone);
    return { ...task, day: task.dueDay < latest ? task.dueDay : latest };
  });
  return during(dated, range).sort((a, b) => a.dueAt - b.dueAt || (a.taskId < b.taskId ? -1 : 1));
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
  return entriesOf(calendar)
    .flatMap(({ opensAt, dueAt }) => [opensAt, dueAt + 1])
    .reduce((latest, at) => (at <= now ? Math.max(latest, at) : latest), 0);
}
