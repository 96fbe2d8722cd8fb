import { alphabetical } from '../alphabetical';
import type { Enrollment } from '../model/rollup';
import type { CalendarEntry } from '../model/task';
import type { DayKey, Millis } from '../model/time';
import { consistencyOf, figuresOf, linesIn, meanOf, type AttemptFigures } from './attempts';
import { concernsOf, type Concern } from './attention';
import {
  completionOf,
  missedTasks,
  type Completion,
  type DatedTask,
  type StudentRecord,
} from './completion';
import { gainOf, type Gain } from './improving';
import { during, periodsOf, stepFor, type DayRange } from './range';

/** What some students of a batch were set, and what they did, between two days. */
export interface Register {
  range: DayRange;
  /** Judges what is overdue. It may lag the clock, so it is not for showing. */
  now: Millis;
  today: DayKey;
  tasks: DatedTask[];
  /** Their lines cover whole months, so some lie outside `range`. */
  records: StudentRecord[];
}

export interface Figures extends AttemptFigures {
  /** From 0 to 100. */
  consistency: number | null;
  completion: Completion;
}

export interface StudentFigures extends Figures {
  student: Enrollment;
  missed: CalendarEntry[];
  concerns: Concern[];
  gain: Gain | null;
}

/** The figures of the whole register, or of one period within it. */
export function registerFigures(register: Register, period = register.range): Figures {
  const { range, tasks, records } = register;
  // One day seldom holds ten attempts, so consistency looks back from the period's end.
  const soFar = { from: range.from, to: period.to };
  return {
    ...figuresOf(records.flatMap(({ lines }) => linesIn(lines, period))),
    consistency: meanOf(records.map(({ lines }) => consistencyOf(linesIn(lines, soFar)))),
    completion: completionOf(period === range ? tasks : during(tasks, period), records),
  };
}

/** It starts with the first work in the range, so that a young batch is charted day by day. */
export function registerTrend(register: Register) {
  const { range, tasks, records } = register;
  const work = during([...tasks, ...records.flatMap(({ lines }) => lines)], range);
  const charted = {
    from: work.reduce((first, { day }) => (day < first ? day : first), range.to),
    to: range.to,
  };
  const step = stepFor(charted);
  const periods = periodsOf(charted, step).map((period) => ({
    ...period,
    ...registerFigures(register, period),
  }));
  return { step, periods };
}

export function studentFigures(register: Register, record: StudentRecord): StudentFigures {
  const { student, lines } = record;
  const missed = missedTasks(register.tasks, record, register.now);
  return {
    ...registerFigures({ ...register, records: [record] }),
    student,
    missed,
    concerns: concernsOf(student.activity.recent, missed.length),
    gain: gainOf(linesIn(lines, register.range)),
  };
}

/** By name. */
export const everyStudent = (register: Register) =>
  alphabetical(register.records, ({ student }) => student.displayName).map((record) =>
    studentFigures(register, record),
  );

/** Both reasons come first, then the least accurate, then the most due dates missed. */
export function needingAttention(students: readonly StudentFigures[]): StudentFigures[] {
  const accuracy = ({ concerns }: StudentFigures) =>
    concerns.find((concern) => concern.reason === 'accuracy')?.accuracy ?? 1;
  return students
    .filter(({ concerns }) => concerns.length > 0)
    .sort(
      (a, b) =>
        b.concerns.length - a.concerns.length ||
        accuracy(a) - accuracy(b) ||
        b.missed.length - a.missed.length,
    );
}

/** Gains in accuracy come before gains in pace, and the largest first. */
export function improving(students: readonly StudentFigures[]) {
  const kind = (gain: Gain) => (gain.in === 'accuracy' ? 0 : 1);
  return students
    .flatMap(({ student, gain }) => (gain ? { student, gain } : []))
    .sort((a, b) => kind(a.gain) - kind(b.gain) || b.gain.size - a.gain.size);
}

/** Those with a task not done, the most first. */
export function behindWithTasks<T extends Pick<Figures, 'completion'>>(
  students: readonly T[],
): T[] {
  const left = ({ completion }: T) => completion.of - completion.done;
  return students.filter((one) => left(one) > 0).sort((a, b) => left(b) - left(a));
}
