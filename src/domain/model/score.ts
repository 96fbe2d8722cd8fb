import type { Millis, WeekKey } from './time';

export const badgeCodes = ['first_test', 'streak_7', 'accuracy_90', 'hundred_done'] as const;
export type BadgeCode = (typeof badgeCodes)[number];

/** When each badge was earned. */
export type Badges = Partial<Record<BadgeCode, Millis>>;

export type PointReason = 'correct' | 'completion' | 'improvement' | 'streak';

/** What one attempt earned. */
export interface Award {
  lines: { reason: PointReason; amount: number }[];
  badges: BadgeCode[];
  newBest: boolean;
}

/** `users/{uid}/bests/{settingsKey}` */
export interface Best {
  /** From 0 to 1. */
  accuracy: number;
  /** The most correct answers, which is what a sprint competes on. */
  correct: number;
}

/** A Firestore commit time, which is finer than a millisecond. */
export interface CommitTime {
  seconds: number;
  nanoseconds: number;
}

/** `batches/{b}/pointEvents/{id}` */
export interface PointEvent {
  studentId: string;
  batchId: string;
  reason: PointReason;
  amount: number;
  week: WeekKey;
  /** What the event adds to the accuracy that breaks ties. */
  correct: number;
  total: number;
  createdAt: CommitTime;
}

export interface Tally {
  points: number;
  correct: number;
  total: number;
}

export interface BoardEntry {
  name: string;
  allTime: Tally;
  weeks: Record<WeekKey, Tally>;
}

/** `batches/{b}/board/carried`: totals up to `through`. Only students listed here are ranked. */
export interface CarriedBoard {
  through: CommitTime;
  students: Record<string, BoardEntry>;
}
