import { limits } from '../limits';
import type { FormulaId, Lesson } from '../model/question';
import { wholeNumbers, type ColumnOperation } from '../questions/numbers';
import { amountOf } from './formulas';
import { formulaFor, spillsOver } from './soroban';

/*
 * Which sums a lesson allows, without searching the millions of totals that six rods can show.
 *
 * Call the part of a total from the operands' highest rod upwards its head. Only leading digits must
 * be non-zero, and a carry into the head is the same step as a leading 1. So a column can be finished
 * exactly when a one-digit column can be finished from its head, and there are under 150 heads.
 *
 * A focus adds one condition. At one digit it is counted along with the heads, and at two the totals
 * are few enough to search. From three digits it always fits, on two rods below the head.
 */

export interface LessonShape {
  operation: ColumnOperation;
  digits: number;
  rows: number;
  lesson: Lesson;
}

export type Supply = 'none' | 'one' | 'several';

type Verdict = 'barred' | 'allowed' | 'focus';

interface LessonSpace {
  /** The focus formulas that are taught and have a sign that the operation uses. */
  focus: FormulaId[];
  /** The signed digits that a row may start with. */
  leadsFor(rowsAfter: number): number[];
  /** Judges a signed digit, with its carries, on the last rod of `value`. */
  judge(value: number, amount: number): Verdict;
  /** How many runs of leading digits finish a column from this head. */
  endings(head: number, rowsLeft: number, needsFocus: boolean): number;
  /** At two digits: whether a column that still lacks the focus can get it, after this digit. */
  keepsFocusInReach(total: number, rowsAfter: number, rod: number, amount: number): boolean;
}

const ADDED = wholeNumbers(1, 9);
const TAKEN = ADDED.map((digit) => -digit);
const DIGITS = [0, ...ADDED];
const LEADS = { add: ADDED, subtract: TAKEN, mixed: [...ADDED, ...TAKEN] };

/** Every signed digit on every rod position, at `stepIndex`. */
export const possibleSteps = DIGITS.flatMap((shown) =>
  wholeNumbers(-9, 9).map((amount) => ({ shown, amount, formula: formulaFor(shown, amount) })),
);
export const stepIndex = (shown: number, amount: number) => shown * 19 + amount + 9;

export const stateKey = (value: number, rowsLeft: number, needsFocus: boolean) =>
  2 * (value * (limits.rows.max + 1) + rowsLeft) + (needsFocus ? 1 : 0);

export function lessonSpace({ operation, rows, lesson }: LessonShape): LessonSpace {
  const focus = lesson.focus.filter(
    (formula) => lesson.taught.includes(formula) && LEADS[operation].includes(amountOf(formula)),
  );
  const verdicts = possibleSteps.map(({ formula }): Verdict => {
    if (formula && focus.includes(formula)) return 'focus';
    return !formula || lesson.taught.includes(formula) ? 'allowed' : 'barred';
  });

  const leadsFor = (rowsAfter: number) => (rowsAfter === rows - 1 ? ADDED : LEADS[operation]);

  function judge(value: number, amount: number): Verdict {
    const shown = value % 10;
    const verdict = verdicts[stepIndex(shown, amount)];
    if (!verdict || verdict === 'barred' || value + amount < 0) return 'barred';
    if (!spillsOver(shown, amount)) return verdict;
    const carry = judge((value - shown) / 10, Math.sign(amount));
    return carry === 'allowed' ? verdict : carry;
  }

  const counted = new Map<number, number>();
  function endings(head: number, rowsLeft: number, needsFocus: boolean): number {
    if (rowsLeft === 0) return needsFocus ? 0 : 1;
    const key = stateKey(head, rowsLeft, needsFocus);
    let count = counted.get(key);
    if (count !== undefined) return count;
    count = 0;
    for (const lead of leadsFor(rowsLeft - 1)) {
      const verdict = judge(head, lead);
      if (verdict === 'barred') continue;
      count += endings(head + lead, rowsLeft - 1, needsFocus && verdict !== 'focus');
    }
    counted.set(key, count);
    return count;
  }

  const searched = new Map<number, boolean>();
  function reachesFocus(total: number, rowsLeft: number): boolean {
    if (rowsLeft === 0) return false;
    const key = stateKey(total, rowsLeft, true);
    const reaches =
      searched.get(key) ??
      leadsFor(rowsLeft - 1).some((lead) => keepsFocusInReach(total, rowsLeft - 1, 1, lead));
    searched.set(key, reaches);
    return reaches;
  }

  function keepsFocusInReach(
    total: number,
    rowsAfter: number,
    rod: number,
    amount: number,
  ): boolean {
    const unit = rod === 1 ? 10 : 1;
    const verdict = judge(Math.floor(total / unit), amount);
    const next = total + amount * unit;
    if (verdict === 'barred' || endings(Math.floor(next / 10), rowsAfter, false) === 0)
      return false;
    if (verdict === 'focus') return true;
    return rod === 0
      ? reachesFocus(next, rowsAfter)
      : DIGITS.some((digit) => keepsFocusInReach(next, rowsAfter, 0, Math.sign(amount) * digit));
  }

  return { focus, leadsFor, judge, endings, keepsFocusInReach };
}

/** Exactly whether a lesson has sums of this shape. Only at one digit can it have just one. */
export function lessonSupply(shape: LessonShape): Supply {
  const { digits, rows, lesson } = shape;
  const space = lessonSpace(shape);
  const needsFocus = lesson.focus.length > 0;
  if (needsFocus && space.focus.length === 0) return 'none';
  if (needsFocus && digits === 2) {
    return ADDED.some((lead) => space.keepsFocusInReach(0, rows - 1, 1, lead)) ? 'several' : 'none';
  }
  const count = space.endings(0, rows, needsFocus && digits === 1);
  if (count === 0) return 'none';
  return count === 1 && digits === 1 ? 'one' : 'several';
}
