export const operations = ['add', 'subtract', 'mixed', 'multiply', 'divide'] as const;
export type Operation = (typeof operations)[number];

export const difficulties = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof difficulties)[number];

// prettier-ignore
export const formulaIds = [
  'small+1', 'small+2', 'small+3', 'small+4',
  'small-1', 'small-2', 'small-3', 'small-4',
  'big+1', 'big+2', 'big+3', 'big+4', 'big+5', 'big+6', 'big+7', 'big+8', 'big+9',
  'big-1', 'big-2', 'big-3', 'big-4', 'big-5', 'big-6', 'big-7', 'big-8', 'big-9',
  'combo+6', 'combo+7', 'combo+8', 'combo+9',
  'combo-6', 'combo-7', 'combo-8', 'combo-9',
] as const;
export type FormulaId = (typeof formulaIds)[number];

/** Columns use only direct steps and `taught` formulas, and each uses one of `focus`, if any. */
export interface Lesson {
  taught: FormulaId[];
  focus: FormulaId[];
}

export interface QuestionSettings {
  operations: Operation[];
  digits: number;
  /** Digits of the multiplier or divisor, from 1 to `digits`. */
  secondDigits: number;
  rows: number;
  questionCount: number;
  lesson?: Lesson;
  /** Exams fix the quotient's length at `digits − secondDigits`: 456 ÷ 8, but never 856 ÷ 8. */
  shortQuotient?: boolean;
}

/** A column's operands are signed and sum to its answer. Products and divisions have two. */
export interface Question {
  /** From 0, counted across all sections. */
  index: number;
  operands: number[];
  operator: Operation;
  answer: number;
}

/** A question as it is asked, without its place in a set or its answer. */
export type Sum = Pick<Question, 'operator' | 'operands'>;

export type Presentation =
  | { style: 'written' }
  | { style: 'flash'; msPerNumber: number }
  | { style: 'dictation'; msPerNumber: number };

/** Everything that shapes a drill. A plain task has one section; a paper has several. */
export interface DrillPlan {
  sections: QuestionSettings[];
  presentation: Presentation;
  /** Null only in untimed free practice and reruns. */
  timeLimitSec: number | null;
  /** Set by grade and paper presets that publish a pass mark. */
  passPercent?: number;
}
