import { amountOf, formulasOfKind } from '../../domain/abacus/formulas';

const bigFriends = formulasOfKind('big');

/** The formulas in sets of at most nine, which is what fits across a phone. */
export const families = [
  { name: 'Small friends', formulas: formulasOfKind('small') },
  { name: 'Big friends +', formulas: bigFriends.filter((formula) => amountOf(formula) > 0) },
  { name: 'Big friends −', formulas: bigFriends.filter((formula) => amountOf(formula) < 0) },
  { name: 'Combinations', formulas: formulasOfKind('combo') },
];

export type Family = (typeof families)[number];

export const LARGEST_FAMILY = 9;
