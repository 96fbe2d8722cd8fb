import type { Sum } from '../model/question';
import { placeValue, workedDigits } from '../questions/numbers';

/** One table fact of a product, or one digit of a quotient. */
export interface WorkedStep {
  /** Two digits of the factors, or the divisor and a digit of the quotient. */
  fact: [number, number];
  /** The place that the fact is worth: 1 for 20 × 6. */
  place: number;
  /** What the step adds to the answer. */
  part: number;
  answerSoFar: number;
  /** "20 × 6 = 120" */
  line: string;
  /** "120 so far", or "14 left". */
  note: string;
}

/** A product or a division as it is worked in the head, from the highest place down. */
export function workedSteps({ operator, operands }: Sum): WorkedStep[] {
  const [first = 0, second = 1] = operands;
  if (operator === 'multiply') return productSteps(first, second);
  return operator === 'divide' ? divisionSteps(first, second) : [];
}

function productSteps(multiplicand: number, multiplier: number): WorkedStep[] {
  let answerSoFar = 0;
  return workedDigits(multiplier).flatMap((right) =>
    workedDigits(multiplicand).map((left): WorkedStep => {
      const a = left.digit * placeValue(left.place);
      const b = right.digit * placeValue(right.place);
      answerSoFar += a * b;
      return {
        fact: [left.digit, right.digit],
        place: left.place + right.place,
        part: a * b,
        answerSoFar,
        line: `${a} × ${b} = ${a * b}`,
        note: `${answerSoFar} ${answerSoFar === multiplicand * multiplier ? 'in all' : 'so far'}`,
      };
    }),
  );
}

function divisionSteps(dividend: number, divisor: number): WorkedStep[] {
  let answerSoFar = 0;
  return workedDigits(dividend / divisor).map(({ digit, place }) => {
    const part = digit * placeValue(place);
    answerSoFar += part;
    return {
      fact: [divisor, digit],
      place,
      part,
      answerSoFar,
      line: `${divisor} × ${part} = ${divisor * part}`,
      note: `${dividend - divisor * answerSoFar || 'Nothing'} left`,
    };
  });
}
