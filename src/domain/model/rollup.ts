import type { Mastery } from '../mastery/mastery';
import type { AttemptLine } from './attempt';
import type { Operation } from './question';
import type { Badges, Score } from './score';
import type { DayKey, Millis, MonthKey } from './time';

export type OperationScores = Partial<Record<Operation, Score>>;

/** Active days in a row. It has ended if `lastDay` is before yesterday. */
export interface Run {
  length: number;
  lastDay: DayKey;
}

/** A student's work as one batch's teacher may see it. */
export interface Activity {
  lastActiveAt: Millis | null;
  attempts: number;
  /** The last 10 attempts, oldest first. */
  recent: AttemptLine[];
  byOperation: OperationScores;
  /** The latest run of active days. */
  streak: Run | null;
  badges: Badges;
  /** Free-practice points that reached the board on the latest days, which the cap counts. */
  freePoints: Record<DayKey, number>;
}

export const noActivity: Activity = {
  lastActiveAt: null,
  attempts: 0,
  recent: [],
  byOperation: {},
  streak: null,
  badges: {},
  freePoints: {},
};

/** `batches/{b}/enrollments/{uid}`: a row of the roster. */
export interface Enrollment {
  batchId: string;
  studentId: string;
  displayName: string;
  username: string;
  joinedAt: Millis;
  active: boolean;
  /** Added from a class list, and the teacher has not yet been shown the first password. */
  awaitingCard?: boolean;
  activity: Activity;
}

/** A student's best score on one task. */
export interface TaskScore extends Score {
  late: boolean;
}

/** `batches/{b}/months/{uid}_{month}`. Read `lines` and `done` with `decodeMonth`. */
export interface StudentMonth {
  studentId: string;
  month: MonthKey;
  /** Attempts finished in this month, in no set order. */
  lines?: string[];
  /** Best scores on the tasks that fall due in this month, whenever they were done, by task id. */
  done?: Record<string, string>;
}

/** `users/{uid}/mastery/current` from all work; `batches/{b}/mastery/{uid}` from what a batch sees. */
export interface StudentMastery {
  studentId: string;
  mastery: Mastery;
}
