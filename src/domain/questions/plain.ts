import type { Operation, QuestionSettings } from '../model/question';
import { rangeOf, wholeNumbers } from './numbers';
import type { Random } from './random';

type Draw = (settings: QuestionSettings, random: Random) => number[];

/** What is left of the largest first number once the smallest rows are taken from it. */
export function roomToSubtract({ digits, rows }: QuestionSettings): number {
  const { min, max } = rangeOf(digits);
  return max - (rows - 1) * min;
}

const add: Draw = ({ digits, rows }, random) => {
  const { min, max } = rangeOf(digits);
  return Array.from({ length: rows }, () => random.int(min, max));
};

/** The room is cut up all at once. Drawn row by row, the last rows would always be the smallest. */
const subtract: Draw = (settings, random) => {
  const { min } = rangeOf(settings.digits);
  const room = roomToSubtract(settings);
  const [highest = 0, ...cuts] = Array.from({ length: settings.rows }, () =>
    random.int(0, room),
  ).sort((a, b) => b - a);
  const taken = cuts.map((cut, row) => -(min + cut - (cuts[row + 1] ?? 0)));
  return [taken.length * min + highest, ...taken];
};

const mixed: Draw = (settings, random) => {
  for (;;) {
    let total = 0;
    const operands = add(settings, random).map((size) => {
      // Leaning to minus evens the signs out, since a row often cannot be taken away.
      const operand = size <= total && random.chance(0.7) ? -size : size;
      total += operand;
      return operand;
    });
    if (mixesSigns(operands)) return operands;
  }
};

/** Whether a column both adds and subtracts, as far as its length allows. */
export function mixesSigns([, ...rows]: number[]): boolean {
  return rows.length < 2 || (rows.some((row) => row < 0) && rows.some((row) => row > 0));
}

const multiply: Draw = ({ digits, secondDigits }, random) =>
  [digits, secondDigits].map(rangeOf).map(({ min, max }) => random.int(Math.max(2, min), max));

const divide: Draw = ({ digits, secondDigits, shortQuotient }, random) => {
  const { min, max } = rangeOf(digits);
  const divisors = rangeOf(secondDigits);
  const leastDivisor = Math.max(2, divisors.min);

  if (digits === secondDigits) {
    // Most such pairs have the answer 2, so the quotient is drawn first, on flattened odds.
    const mostDivisor = (quotient: number) => Math.floor(max / quotient);
    const odds = wholeNumbers(2, Math.floor(max / leastDivisor)).map((quotient) =>
      Math.sqrt(mostDivisor(quotient) - leastDivisor + 1),
    );
    const quotient = 2 + random.weighted(odds);
    const divisor = random.int(leastDivisor, mostDivisor(quotient));
    return [divisor * quotient, divisor];
  }

  const mostQuotient = shortQuotient ? rangeOf(digits - secondDigits).max : max;
  const divisor = random.int(Math.max(leastDivisor, Math.ceil(min / mostQuotient)), divisors.max);
  const quotient = random.int(
    Math.ceil(min / divisor),
    Math.min(mostQuotient, Math.floor(max / divisor)),
  );
  return [divisor * quotient, divisor];
};

/** Draws the operands of one question, with no regard to formulas. */
export const drawPlain: Record<Operation, Draw> = { add, subtract, mixed, multiply, divide };
