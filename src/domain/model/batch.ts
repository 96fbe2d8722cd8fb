import type { FormulaId } from './question';
import type { Millis, Zone } from './time';

export const freePracticeCaps = { min: 0, max: 10_000 } as const;

/** `batches/{b}` */
export interface Batch {
  id: string;
  teacherId: string;
  name: string;
  level: number;
  /** The formulas taught so far, in the order ticked. At first, the level's default. */
  taught: FormulaId[];
  zone: Zone;
  /** The most free-practice points that a student can bring to the board in a day. */
  freePracticeCap: number | null;
  studentCount: number;
  archived: boolean;
  createdAt: Millis;
}

/** `batches/{b}/private/code`. An archived batch has none. */
export interface JoinCode {
  code: string;
  expiresAt: Millis;
}

/**
 * Takes the 48 random bits at the end of a version 4 `uuid`. The id is short because the Firestore
 * SDK sorts documents by comparing their paths character by character, and most paths include it.
 */
export const createBatchId = (uuid: string) => uuid.slice(-12);
