import type { Score } from '../model/score';

/** In whole numbers, so that 7 of 10 meets a mark of 70 exactly. */
export const passes = ({ correct, total }: Score, passPercent: number) =>
  correct * 100 >= passPercent * total;
