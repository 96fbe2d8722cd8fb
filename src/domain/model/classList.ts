/** Why a row of a class list gave no student. */
export type SkipReason =
  'heading' | 'total' | 'note' | 'someone-else' | 'no-name' | 'too-long' | 'garbled';

export interface SkippedRow {
  /** From 1, as a spreadsheet counts. */
  row: number;
  text: string;
  reason: SkipReason;
}

/** A teacher's class list as the server read it. None of it is stored. */
export interface ClassList {
  students: { displayName: string }[];
  skipped: SkippedRow[];
  /** The sheets that hold names. Text has one. */
  sheets: { name: string; count: number }[];
  sheet: number;
  /** The ways to take names from this sheet's columns, likeliest first. */
  readings: { label: string; samples: string[] }[];
  reading: number;
  /** `reading` is only a guess, so the teacher is asked. */
  unclear: boolean;
}

/** The teacher's answer, as indexes into `sheets` and `readings`. */
export interface ListChoice {
  sheet?: number;
  reading?: number;
}
