import type { AttemptLine } from './attempt';
import type { Operation } from './question';
import type { Badges } from './score';
import type { DayKey, Millis, MonthKey } from './time';

/** A student's work as one batch's teacher may see it. */
export interface Activity {
  lastActiveAt: Millis | null;
  attempts: number;
  /** The last 10 attempts, oldest first. */
  recent: AttemptLine[];
  byOperation: Partial<Record<Operation, { correct: number; total: number }>>;
  /** The latest run of active days. It has ended if `lastDay` is before yesterday. */
  streak: { length: number; lastDay: DayKey } | null;
  badges: Badges;
}

export const noActivity: Activity = {
  lastActiveAt: null,
  attempts: 0,
  recent: [],
  byOperation: {},
  streak: null,
  badges: {},
};

/** `batches/{b}/enrollments/{uid}`: a row of the roster. */
export interface Enrollment {
  batchId: string;
  studentId: string;
  displayName: string;
  username: string;
  joinedAt: Millis;
  active: boolean;
  activity: Activity;
}

/** `batches/{b}/months/{uid}_{month}` */
export interface StudentMonth {
  studentId: string;
  month: MonthKey;
  /** Attempts finished in this month, in no set order. */
  lines: AttemptLine[];
  /** Best scores on the tasks that fall due in this month, whenever they were done, by task id. */
  done: Record<string, { correct: number; total: number; late: boolean }>;
}
