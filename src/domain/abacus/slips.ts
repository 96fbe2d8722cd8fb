import type { FormulaId, Sum } from '../model/question';
import { answerTo } from '../questions/fits';
import {
  digitAt,
  digitCount,
  isColumn,
  placeValue,
  sumOf,
  wholeNumbers,
  workedDigits,
} from '../questions/numbers';
import { movesOf } from './formulas';
import { stepsOf, type Step } from './soroban';
import { workedSteps, type WorkedStep } from './working';

export type FormulaSlipKind = 'fiveBead' | 'carry' | 'complement';

export type SlipKind =
  | FormulaSlipKind
  | 'rowSkipped'
  | 'rowTwice'
  | 'wrongSign'
  | 'wrongRod'
  | 'digitsSwapped'
  | 'partDropped'
  | 'partMisplaced'
  | 'tableFact'
  | 'zeroDropped';

export interface Slip {
  kind: SlipKind;
  /** Where it happens: an index into `stepsOf` for a column, and into `workedSteps` otherwise. */
  step: number;
  /** The answer that it leads to, less the right one. */
  error: number;
  /** The formula fumbled, in a slip of the beads. */
  formula?: FormulaId;
  /** The row, or the part of a product or quotient, that went astray. */
  number?: number;
}

/** Every single slip that leads to a wrong answer which can be typed. */
export function possibleSlips(sum: Sum): Slip[] {
  const answer = answerTo(sum.operator, sum.operands);
  const beadSteps = isColumn(sum.operator) ? stepsOf(sum.operands) : [];
  const worked = workedSteps(sum);
  return [
    ...formulaSlips(beadSteps),
    ...rowSlips(sum.operands, beadSteps),
    ...(sum.operator === 'multiply' ? productSlips(sum, worked) : divisionSlips(answer, worked)),
    ...swaps(answer, beadSteps.length + worked.length - 1),
  ].filter(({ error }) => error !== 0 && Number.isInteger(error) && answer + error >= 0);
}

/** The answer after one such slip, at the first chance of it. Null if the sum gives no chance. */
export function answerWithSlip(sum: Sum, kind: SlipKind, formula?: FormulaId): number | null {
  const slip = possibleSlips(sum).find(
    (one) => one.kind === kind && (!formula || one.formula === formula),
  );
  return slip ? answerTo(sum.operator, sum.operands) + slip.error : null;
}

function formulaSlips(steps: Step[]): Slip[] {
  return steps.flatMap(({ formula, rod }, step) => {
    if (!formula) return [];
    const { friend, five, ten } = movesOf(formula);
    const slip = (kind: FormulaSlipKind, error: number) => ({
      kind,
      step,
      formula,
      error: error * placeValue(rod),
    });
    // A neighbour of the right friend, or the friend that makes 5 where 10 was needed.
    const size = Math.abs(friend);
    const wrongFriends = [size - 1, size + 1, size - 5].filter((one) => one >= 1 && one <= 9);
    return [
      slip('fiveBead', -five),
      slip('carry', -ten),
      ...wrongFriends.map((wrong) => slip('complement', Math.sign(friend) * wrong - friend)),
    ];
  });
}

/** The errors of setting a number one place too high, and one too low. */
const shiftsOf = (number: number) => [number * 10 - number, number / 10 - number];

function rowSlips(operands: number[], steps: Step[]): Slip[] {
  return steps.flatMap(({ row }, step) => {
    if (steps[step - 1]?.row === row) return [];
    const number = operands[row] ?? 0;
    const slip = (kind: SlipKind, error: number) => ({ kind, step, number, error });
    return [
      slip('rowSkipped', -number),
      slip('rowTwice', number),
      ...(row > 0 ? [slip('wrongSign', -2 * number)] : []),
      ...shiftsOf(number).map((error) => slip('wrongRod', error)),
    ];
  });
}

const partSlips = (number: number, step: number): Slip[] => [
  { kind: 'partDropped', step, number, error: -number },
  ...shiftsOf(number).map((error): Slip => ({ kind: 'partMisplaced', step, number, error })),
];

const neighbouringFacts = (gap: number, step: number) =>
  [gap, -gap].map((error): Slip => ({ kind: 'tableFact', step, error }));

function productSlips({ operands: [multiplicand = 0] }: Sum, steps: WorkedStep[]): Slip[] {
  const factsInRow = workedDigits(multiplicand).length;
  return steps.flatMap(({ fact, place, part }, step) => {
    // All that one digit of the multiplier gives can go astray together.
    const row = steps.slice(step, step + factsInRow).map((one) => one.part);
    return [
      ...partSlips(part, step),
      ...(factsInRow > 1 && step % factsInRow === 0 ? partSlips(sumOf(row), step) : []),
      ...[...new Set(fact)].flatMap((digit) => neighbouringFacts(digit * placeValue(place), step)),
    ];
  });
}

function divisionSlips(quotient: number, steps: WorkedStep[]): Slip[] {
  return steps.flatMap(({ place, part, answerSoFar }, step): Slip[] => {
    const slips = [...partSlips(part, step), ...neighbouringFacts(placeValue(place), step)];
    if (place === 0 || digitAt(quotient, place - 1) > 0) return slips;
    // 12 for 102 is also 100 set a place too low: one slip, so it is listed once.
    const error = answerSoFar / 10 - answerSoFar;
    return [{ kind: 'zeroDropped', step, error }, ...slips.filter((slip) => slip.error !== error)];
  });
}

/** Nobody swaps a zero to the front, so 12 is not a swap of 102. */
const swaps = (answer: number, step: number) =>
  wholeNumbers(0, digitCount(answer) - 2)
    .map((place): Slip => {
      const gap = digitAt(answer, place) - digitAt(answer, place + 1);
      return { kind: 'digitsSwapped', step, error: 9 * gap * placeValue(place) };
    })
    .filter(({ error }) => digitCount(answer + error) === digitCount(answer));
