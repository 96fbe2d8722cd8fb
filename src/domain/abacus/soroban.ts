import { formulaIds, type FormulaId } from '../model/question';
import { digitAt, digitCount, placeValue, workedDigits } from '../questions/numbers';
import { formulaWords, moveWords, type FormulaKind } from './formulas';

/** One digit going on or coming off one rod. */
export interface Step {
  /** The operand being worked, from 0. */
  row: number;
  /** 0 is the ones rod. */
  rod: number;
  /** From −9 to 9, never 0. */
  amount: number;
  /** A carry or borrow left over from the step before. */
  carried: boolean;
  /** Null when the beads move directly. */
  formula: FormulaId | null;
  /** The number that the rods show. Until a carry is made, it is not the running total. */
  before: number;
  after: number;
}

const formulasById = new Map<string, FormulaId>(formulaIds.map((id) => [id, id]));

/** Whether adding `amount` to a rod that shows `shown` needs a carry or a borrow. */
export const spillsOver = (shown: number, amount: number) =>
  shown + amount > 9 || shown + amount < 0;

function kindFor(shown: number, amount: number): FormulaKind | null {
  const oneBeads = (shown % 5) + (amount % 5);
  const enoughOneBeads = oneBeads >= 0 && oneBeads <= 4;
  if (!spillsOver(shown, amount)) return enoughOneBeads ? null : 'small';
  return Math.abs(amount) >= 6 && enoughOneBeads ? 'combo' : 'big';
}

/** The formula that adds a signed digit to a rod, or null if the beads move directly. */
export function formulaFor(shown: number, amount: number): FormulaId | null {
  const kind = kindFor(shown, amount);
  return kind && (formulasById.get(`${kind}${amount > 0 ? '+' : ''}${amount}`) ?? null);
}

/** Every step of a column, from an empty soroban. */
export function stepsOf(operands: readonly number[]): Step[] {
  const steps: Step[] = [];
  let value = 0;
  operands.forEach((operand, row) => {
    if (value + operand < 0) throw new RangeError('A soroban cannot show a total below zero.');
    const sign = Math.sign(operand);
    for (const { digit, place } of workedDigits(operand)) {
      for (let rod = place, amount = sign * digit; ; rod++, amount = sign) {
        const before = value;
        const shown = digitAt(before, rod);
        value += (((shown + amount + 10) % 10) - shown) * placeValue(rod);
        const formula = formulaFor(shown, amount);
        steps.push({ row, rod, amount, carried: rod > place, formula, before, after: value });
        if (!spillsOver(shown, amount)) break;
      }
    }
  });
  return steps;
}

/** The formulas that a column needs, in order, each as often as it is used. */
export const formulasOf = (operands: readonly number[]): FormulaId[] =>
  stepsOf(operands).flatMap((step) => step.formula ?? []);

/** How many rods it takes to show all of these steps. */
export const rodsNeeded = (steps: readonly Step[]) =>
  Math.max(1, ...steps.map((step) => digitCount(step.after)));

/** The beads that touch the beam when the soroban shows `value`, leftmost rod first. */
export function rodsShowing(value: number, rodCount: number) {
  return Array.from({ length: rodCount }, (_, position) => {
    const rod = rodCount - 1 - position;
    const digit = digitAt(value, rod);
    return { rod, digit, fiveBead: digit >= 5, oneBeads: digit % 5 };
  });
}

// prettier-ignore
const rodNames = [
  'ones', 'tens', 'hundreds', 'thousands',
  'ten-thousands', 'hundred-thousands', 'millions', 'ten-millions',
];

/** "tens rod". */
const getRodName = (rod: number) => `${rodNames[rod] ?? 'next'} rod`;

/** A step as a teacher would say it to a child. */
export function stepWords({ rod, amount, carried, formula }: Step): string {
  const carry = amount > 0 ? 'Carry 1 to' : 'Borrow 1 from';
  const what = carried
    ? `${carry} the ${getRodName(rod)}.`
    : `On the ${getRodName(rod)}, ${moveWords(amount)}.`;
  return formula ? `${what} ${formulaWords(formula)}` : what;
}
