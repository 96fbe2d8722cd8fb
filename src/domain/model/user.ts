import type { AttemptLine, ResultSummary } from './attempt';
import type { Badges } from './score';
import type { DayKey, Millis, Zone } from './time';

interface Person {
  id: string;
  displayName: string;
  /** A teacher's own batches, or those that a student is in now, in the order joined. */
  batchIds: string[];
  /** Sign-ins from before this time, in seconds like a token's `auth_time`, are refused. */
  validAfter: number;
  createdAt: Millis;
  fcmToken: string | null;
  /** Set once the account's deletion has begun, so that nothing new is written behind it. */
  deleting?: true;
}

export interface Teacher extends Person {
  role: 'teacher';
  email: string;
}

/** A stay in a batch. Past stays are kept because membership is judged when a drill ended. */
export interface Membership {
  batchId: string;
  teacherId: string;
  joinedAt: Millis;
  leftAt: Millis | null;
  /** The batch that took over this stay's history. */
  movedTo: string | null;
}

export interface Progress {
  points: number;
  drills: number;
  /** Days with a finished drill, oldest first. */
  activeDays: DayKey[];
  badges: Badges;
  /** From 0 to 1; null before the first drill. */
  bestAccuracy: number | null;
  /** The last 30 attempts, oldest first. */
  recent: AttemptLine[];
}

export const noProgress: Progress = {
  points: 0,
  drills: 0,
  activeDays: [],
  badges: {},
  bestAccuracy: null,
  recent: [],
};

export interface Student extends Person {
  role: 'student';
  username: string;
  memberships: Membership[];
  /** The zone of the batch joined last, which the streak follows. */
  zone: Zone;
  progress: Progress;
  /**
   * The results of the tasks that Home lists, so that it need not read a document for each. If it is
   * absent, Home queries `results` until the next `submitAttempt` fills it in.
   */
  recentResults?: ResultSummary[];
}

/** `users/{uid}` */
export type User = Teacher | Student;
export type Role = User['role'];
