import type { Operation } from '../model/question';

export type ColumnOperation = Exclude<Operation, 'multiply' | 'divide'>;

export const isColumn = (operation: Operation): operation is ColumnOperation =>
  operation !== 'multiply' && operation !== 'divide';

/** By multiplication, because engines may round `**` differently. Place 0 is the ones. */
export function placeValue(place: number): number {
  let value = 1;
  for (let i = 0; i < place; i++) value *= 10;
  return value;
}

/** The smallest and largest numbers with exactly this many digits. */
export const rangeOf = (digits: number) => ({
  min: placeValue(digits - 1),
  max: placeValue(digits) - 1,
});

export const digitCount = (value: number) => String(Math.abs(value)).length;

export const digitAt = (value: number, place: number) =>
  Math.floor(Math.abs(value) / placeValue(place)) % 10;

/** A number's digits as they are worked: from the highest place down, skipping zeros. */
export function workedDigits(value: number): { digit: number; place: number }[] {
  const worked = [];
  for (let place = digitCount(value) - 1; place >= 0; place--) {
    const digit = digitAt(value, place);
    if (digit > 0) worked.push({ digit, place });
  }
  return worked;
}

export const sumOf = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);

/** Both ends included. */
export const wholeNumbers = (min: number, max: number) =>
  Array.from({ length: max - min + 1 }, (_, offset) => min + offset);

/** Whether every running total of a column is zero or more. */
export function neverNegative(operands: readonly number[]): boolean {
  let total = 0;
  return operands.every((operand) => (total += operand) >= 0);
}
