import { possibleSlips, type SlipKind } from '../abacus/slips';
import { lessonSettings, type Syllabus } from '../abacus/syllabus';
import {
  formulaIds,
  type DrillPlan,
  type FormulaId,
  type Question,
  type QuestionSettings,
} from '../model/question';
import type { Millis } from '../model/time';
import { sumOf } from '../questions/numbers';
import { unpackEvidence } from './evidence';
import type { Mastery } from './mastery';

export interface Mistake {
  question: Question;
  given: number;
  at: Millis;
  /** The slip in the formula that would give this answer, if one would. */
  slip: SlipKind | null;
}

export interface ReteachGroup<Child> {
  formula: FormulaId;
  children: Child[];
  /** Each child's most telling mistake. */
  examples: (Mistake & { child: Child })[];
}

const MISTAKES_SHOWN = 3;
const WEAK_SPOTS_AT_ONCE = 3;
const RETEACH = { questionCount: 15, timeLimitSec: 600 };
/** Longer sums than this level's would bury the formula among others. */
const HIGHEST_MENDING_LEVEL = 5;

/** A few of a child's real mistakes with a formula: those that show a slip in it first, then the newest. */
export function mistakesWith(mastery: Mastery, formula: FormulaId): Mistake[] {
  const mistakes = unpackEvidence(mastery.work)
    .filter(({ right, uses }) => !right && uses.has(formula))
    .reverse()
    .map(({ operands, given, at }): Mistake => {
      const operator = operands.every((operand) => operand > 0) ? 'add' : 'mixed';
      const question: Question = { index: 0, operands, operator, answer: sumOf(operands) };
      const slip = possibleSlips(question).find(
        (one) => one.formula === formula && one.error === given - question.answer,
      );
      return { question, given, at, slip: slip?.kind ?? null };
    });
  return [...mistakes.filter(({ slip }) => slip), ...mistakes.filter(({ slip }) => !slip)].slice(
    0,
    MISTAKES_SHOWN,
  );
}

/** The children who fumble each formula, largest group first. A child can be in several. */
export function reteachGroups<Child extends { mastery: Mastery }>(
  batch: readonly Child[],
): ReteachGroup<Child>[] {
  return formulaIds
    .map((formula) => {
      const children = batch.filter(({ mastery }) => mastery.weak.includes(formula));
      const examples = children.flatMap((child) =>
        mistakesWith(child.mastery, formula)
          .slice(0, 1)
          .map((mistake) => ({ ...mistake, child })),
      );
      return { formula, children, examples };
    })
    .filter(({ children }) => children.length > 0)
    .sort((a, b) => b.children.length - a.children.length);
}

const mendingSettings = ({ level, taught }: Syllabus, focus: FormulaId[]) =>
  lessonSettings(Math.min(level, HIGHEST_MENDING_LEVEL), {
    taught: [...new Set([...taught, ...focus])],
    focus,
  });

/** A practice task whose every sum needs the formula. Getting it right clears the weakness. */
export function reteachPlan(formula: FormulaId, batch: Syllabus): DrillPlan {
  return {
    sections: [{ ...mendingSettings(batch, [formula]), questionCount: RETEACH.questionCount }],
    presentation: { style: 'written' },
    timeLimitSec: RETEACH.timeLimitSec,
  };
}

/** Practice on the weakest formulas that the batch has been taught, or null if there are none. */
export function weakSpotSettings(mastery: Mastery, batch: Syllabus): QuestionSettings | null {
  const focus = mastery.weak.filter((formula) => batch.taught.includes(formula));
  return focus.length > 0 ? mendingSettings(batch, focus.slice(0, WEAK_SPOTS_AT_ONCE)) : null;
}
