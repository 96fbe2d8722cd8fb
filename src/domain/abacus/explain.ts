import type { Sum } from '../model/question';
import { answerTo } from '../questions/fits';
import { amountOf, formulaRule } from './formulas';
import { possibleSlips, type Slip } from './slips';
import { workedSteps } from './working';

export interface ExplainedSlip extends Slip {
  /** For the child. */
  words: string;
}

/** The one slip that gives this answer. Where several do, or none, nothing is claimed. */
export function explainSlip(sum: Sum, given: number | null): ExplainedSlip | null {
  const error = given === null ? 0 : given - answerTo(sum.operator, sum.operands);
  if (error === 0) return null;
  const [slip, rival] = possibleSlips(sum).filter((one) => one.error === error);
  return slip && !rival ? { ...slip, words: wordsFor(slip, sum) } : null;
}

function wordsFor({ kind, step, formula, number = 0 }: Slip, sum: Sum): string {
  const reminder = formula && `Remember: ${formulaRule(formula)}.`;
  const size = Math.abs(number);
  switch (kind) {
    case 'fiveBead':
      return `So close! It looks like the five-bead was forgotten. ${reminder}`;
    case 'carry': {
      const move = formula && amountOf(formula) < 0 ? 'borrow' : 'carry';
      return `So close! It looks like the ${move} was forgotten. ${reminder}`;
    }
    case 'complement':
      return `Nearly! It looks like the wrong friend came to help. ${reminder}`;
    case 'rowSkipped':
      return `Good try! It looks like the row with ${size} was skipped.`;
    case 'rowTwice':
      return `Good try! It looks like the row with ${size} was counted twice.`;
    case 'wrongSign':
      return `Good try! It looks like ${size} was ${number < 0 ? 'added instead of taken away' : 'taken away instead of added'}.`;
    case 'wrongRod':
      return `Good try! It looks like ${size} started on the wrong rod.`;
    case 'digitsSwapped':
      return 'So close! You had the right digits, and two of them swapped places.';
    case 'partDropped':
      return `Good try! It looks like one part, ${size}, was left out.`;
    case 'partMisplaced':
      return `Good try! It looks like one part, ${size}, went in the wrong place.`;
    case 'tableFact': {
      const [left, right] = workedSteps(sum)[step]?.fact ?? [0, 0];
      return `Nearly! It looks like a times-table slip. Remember: ${left} × ${right} = ${left * right}.`;
    }
    case 'zeroDropped':
      return 'So close! It looks like a zero was left out of the answer.';
  }
}
