import { formulasOf } from '../abacus/soroban';
import type { FormulaId } from '../model/question';
import type { Millis } from '../model/time';
import { sumOf } from '../questions/numbers';

/** A column that a child answered. */
export interface Evidence {
  at: Millis;
  operands: number[];
  given: number;
  right: boolean;
  /** How often the column needs each formula. */
  uses: Map<FormulaId, number>;
}

/** One attempt's columns as text, "12+34-5=41 7+8=10", which travels at a tenth the size of maps. */
export interface StoredWork {
  at: Millis;
  sums: string;
}

const RECENT_SUMS = 200;

/** So many sums are kept for each formula however old, or a weakness would clear by being avoided. */
export const RECENT_MEETINGS = 12;

export function evidenceOf(operands: number[], given: number, at: Millis): Evidence {
  const uses = new Map<FormulaId, number>();
  for (const formula of formulasOf(operands)) uses.set(formula, (uses.get(formula) ?? 0) + 1);
  return { at, operands, given, right: given === sumOf(operands), uses };
}

/** What is worth keeping of evidence that is oldest first: at most 200 + 34 × 12 sums. */
export function recentOf(evidence: readonly Evidence[]): Evidence[] {
  const met = new Map<FormulaId, number>();
  const kept = [...evidence].reverse().filter(({ uses }, age) => {
    let needed = age < RECENT_SUMS;
    for (const formula of uses.keys()) {
      const newer = met.get(formula) ?? 0;
      met.set(formula, newer + 1);
      needed ||= newer < RECENT_MEETINGS;
    }
    return needed;
  });
  return kept.reverse();
}

export function packEvidence(evidence: readonly Evidence[]): StoredWork[] {
  const work: StoredWork[] = [];
  for (const { at, operands, given } of evidence) {
    const sum = `${operands.join('+').replace(/\+-/g, '-')}=${given}`;
    const last = work.at(-1);
    if (last?.at === at) last.sums += ` ${sum}`;
    else work.push({ at, sums: sum });
  }
  return work;
}

export function unpackEvidence(work: readonly StoredWork[]): Evidence[] {
  return work.flatMap(({ at, sums }) =>
    sums.split(' ').map((sum) => {
      const [column = '', given] = sum.split('=');
      return evidenceOf(column.split(/(?=[+-])/).map(Number), Number(given), at);
    }),
  );
}
