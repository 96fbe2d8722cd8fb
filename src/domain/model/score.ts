import type { Millis, WeekKey } from './time';

export const badgeCodes = ['first_test', 'streak_7', 'accuracy_90', 'hundred_done'] as const;
export type BadgeCode = (typeof badgeCodes)[number];

/** When each badge was earned. */
export type Badges = Partial<Record<BadgeCode, Millis>>;

/** `users/{uid}/badges/{code}` */
export interface Badge {
  studentId: string;
  code: BadgeCode;
  earnedAt: Millis;
}

export interface Score {
  correct: number;
  total: number;
}

export type PointReason = 'correct' | 'completion' | 'improvement' | 'streak';

/** What one attempt earned. */
export interface Award {
  lines: { reason: PointReason; amount: number }[];
  badges: BadgeCode[];
  newBest: boolean;
}

/** `users/{uid}/bests/{settingsKey}` */
export interface Best {
  /** The same settings have the same question count, so the most correct is the most accurate. */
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

type ArchiveKey = 'batchId' | 'studentId' | 'week';

/** `batches/{b}/pointArchives/{uid}_{week}`: events that the carried totals already include. */
export interface PointArchive extends Pick<PointEvent, ArchiveKey> {
  /** By event id. */
  events: Record<string, Omit<PointEvent, ArchiveKey>>;
}

export interface Tally extends Score {
  points: number;
}

export interface BoardTotals {
  allTime: Tally;
  weeks: Record<WeekKey, Tally>;
}

/** `batches/{b}/board/carried` */
export interface CarriedBoard {
  through: CommitTime;
  /** The students who are ranked, by id. */
  names: Record<string, string>;
  /** Sums of the archives and the events up to `through`. Kept for a removed student too. */
  totals: Record<string, BoardTotals>;
}
