import { formulaIds, type FormulaId, type Sum } from '../model/question';
import type { Millis } from '../model/time';
import { isColumn, neverNegative } from '../questions/numbers';
import { diagnose } from './diagnose';
import {
  evidenceOf,
  packEvidence,
  RECENT_MEETINGS,
  recentOf,
  unpackEvidence,
  type Evidence,
  type StoredWork,
} from './evidence';

export interface AnsweredQuestion {
  question: Sum;
  given: number | null;
}

export type FormulaStatus = 'unknown' | 'weak' | 'learning' | 'mastered';

/** Of the latest sums that needed a formula, at most 12, how many came out right. */
export interface FormulaTally {
  met: number;
  right: number;
}

/** What is known of one child's formulas. It is plain JSON, and does not grow with history. */
export interface Mastery {
  /** Weakest first. */
  weak: FormulaId[];
  tallies: Partial<Record<FormulaId, FormulaTally>>;
  /** The recent columns from which the rest is worked out, oldest first. */
  work: StoredWork[];
}

export const noMastery: Mastery = { weak: [], tallies: {}, work: [] };

const LEAST_TO_JUDGE = 5;
const MASTERED = { met: 8, share: 0.8 };

/**
 * Folds in one attempt, finished at `at`. A late upload takes its place in time. Only answered
 * columns are evidence: without any, the same object comes back and need not be saved.
 */
export function addEvidence(
  mastery: Mastery,
  answers: readonly AnsweredQuestion[],
  at: Millis,
): Mastery {
  const added = answers.flatMap(({ question: { operator, operands }, given }) =>
    typeof given === 'number' && isColumn(operator) && neverNegative(operands)
      ? [evidenceOf(operands, given, at)]
      : [],
  );
  if (added.length === 0) return mastery;

  const known = unpackEvidence(mastery.work);
  const evidence = recentOf([
    ...known.filter((one) => one.at <= at),
    ...added,
    ...known.filter((one) => one.at > at),
  ]);
  const weak = diagnose(evidence);
  return { weak, tallies: talliesOf(evidence, weak), work: packEvidence(evidence) };
}

function talliesOf(evidence: Evidence[], weak: FormulaId[]): Mastery['tallies'] {
  // A mistake in a sum with a weak formula is not held against the other formulas in it.
  const fair = evidence.filter(({ right, uses }) => right || !weak.some((one) => uses.has(one)));
  const tallies: Mastery['tallies'] = {};
  for (const formula of formulaIds) {
    const latest = (weak.includes(formula) ? evidence : fair)
      .filter(({ uses }) => uses.has(formula))
      .slice(-RECENT_MEETINGS);
    if (latest.length > 0)
      tallies[formula] = { met: latest.length, right: latest.filter(({ right }) => right).length };
  }
  return tallies;
}

export const tallyOf = (mastery: Mastery, formula: FormulaId): FormulaTally =>
  mastery.tallies[formula] ?? { met: 0, right: 0 };

export function statusOf(mastery: Mastery, formula: FormulaId): FormulaStatus {
  if (mastery.weak.includes(formula)) return 'weak';
  const { met, right } = tallyOf(mastery, formula);
  if (met < LEAST_TO_JUDGE) return 'unknown';
  return met >= MASTERED.met && right / met >= MASTERED.share ? 'mastered' : 'learning';
}

export const masteredFormulasOf = (mastery: Mastery): FormulaId[] =>
  formulaIds.filter((formula) => statusOf(mastery, formula) === 'mastered');

/** Weakest first. */
export const weakFormulasOf = (mastery: Mastery): FormulaId[] => [...mastery.weak];

/** The formulas that these answers, oldest first, show to be weak. Weakest first. */
export const weakFormulas = (answers: readonly AnsweredQuestion[]): FormulaId[] =>
  weakFormulasOf(addEvidence(noMastery, answers, 0));
