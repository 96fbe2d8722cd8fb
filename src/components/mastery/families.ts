import { amountOf, formulasOfKind } from '../../domain/abacus/formulas';

const getBigFriendFormulas = (sign: 1 | -1) =>
  formulasOfKind('big').filter((formula) => Math.sign(amountOf(formula)) === sign);

/** The formulas in sets of at most nine, which is what fits across a phone. */
export const families = [
  { name: 'Small friends', shortName: 'Small', formulas: formulasOfKind('small') },
  { name: 'Big friends +', shortName: 'Big +', formulas: getBigFriendFormulas(1) },
  { name: 'Big friends −', shortName: 'Big −', formulas: getBigFriendFormulas(-1) },
  { name: 'Combinations', shortName: 'Combo', formulas: formulasOfKind('combo') },
];

export type Family = (typeof families)[number];

export const LARGEST_FAMILY = 9;
