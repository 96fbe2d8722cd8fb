import { formulaIds, type FormulaId } from '../model/question';

export const formulaKinds = ['small', 'big', 'combo'] as const;
export type FormulaKind = (typeof formulaKinds)[number];

export const kindNames: Record<FormulaKind, string> = {
  small: 'Small friend',
  big: 'Big friend',
  combo: 'Combination',
};

function getFormulaKind(formula: FormulaId): FormulaKind {
  if (formula.startsWith('small')) return 'small';
  return formula.startsWith('big') ? 'big' : 'combo';
}

/** What the formula adds: −7 for `combo-7`. */
export const amountOf = (formula: FormulaId) => Number(formula.slice(-2));

export const formulasOfKind = (kind: FormulaKind) =>
  formulaIds.filter((formula) => getFormulaKind(formula) === kind);

/** A formula in three moves: its complement, the five-bead and the next rod. 0 is no move. */
export function movesOf(formula: FormulaId): { friend: number; five: number; ten: number } {
  const amount = amountOf(formula);
  const sign = Math.sign(amount);
  switch (getFormulaKind(formula)) {
    case 'small':
      return { friend: amount - 5 * sign, five: 5 * sign, ten: 0 };
    case 'big':
      return { friend: amount - 10 * sign, five: 0, ten: 10 * sign };
    case 'combo':
      return { friend: amount - 5 * sign, five: -5 * sign, ten: 10 * sign };
  }
}

/** The moves in the order that they are recited. A subtraction undoes its addition backwards. */
function recitedMoves(formula: FormulaId): number[] {
  const { friend, five, ten } = movesOf(formula);
  const moves = (ten === 0 ? [five, friend] : [friend, five, ten]).filter((move) => move !== 0);
  return amountOf(formula) > 0 ? moves : moves.reverse();
}

/** "+4" or "−4". */
export const signed = (amount: number) => `${amount < 0 ? '−' : '+'}${Math.abs(amount)}`;

/** "add 4" or "take away 4". */
export const moveWords = (amount: number) =>
  `${amount < 0 ? 'take away' : 'add'} ${Math.abs(amount)}`;

/** "Small friend +4". */
export const formulaName = (formula: FormulaId) =>
  `${kindNames[getFormulaKind(formula)]} ${signed(amountOf(formula))}`;

/** "+4 = +5 − 1". */
export function formulaRule(formula: FormulaId): string {
  const moves = recitedMoves(formula).map(signed).join(' ');
  return `${signed(amountOf(formula))} = ${moves.replace(/ [+−]/g, '$& ')}`;
}

/** "To add 4, add 5, then take away 1." */
export const formulaWords = (formula: FormulaId) =>
  `To ${moveWords(amountOf(formula))}, ${recitedMoves(formula).map(moveWords).join(', then ')}.`;
