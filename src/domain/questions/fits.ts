import { formulasOf } from '../abacus/soroban';
import type { Lesson, Operation, QuestionSettings, Sum } from '../model/question';
import { digitCount, isColumn, neverNegative, sumOf } from './numbers';
import { questionTotal, sectionSpans } from './sections';

export function answerTo(operator: Operation, operands: readonly number[]): number {
  if (isColumn(operator)) return sumOf(operands);
  const [first = 0, second = 1] = operands;
  return operator === 'multiply' ? first * second : first / second;
}

/**
 * Whether these sections could have given these questions. They may stop short, as a sprint does,
 * so a caller that needs the whole set compares its length with `questionTotal`.
 */
export function questionsFit(sections: readonly QuestionSettings[], questions: readonly Sum[]) {
  const written = questions.map(({ operator, operands }) => `${operator} ${operands.join()}`);
  return (
    questions.length <= questionTotal(sections) &&
    written.every((question, index) => question !== written[index - 1]) &&
    sectionSpans(sections).every(({ settings, start, end }) => {
      const sums = questions.slice(start, end);
      return sharedEvenly(settings, sums) && sums.every((sum) => sumFits(settings, sum));
    })
  );
}

function sharedEvenly({ operations, questionCount }: QuestionSettings, sums: Sum[]): boolean {
  const share = Math.ceil(questionCount / new Set(operations).size);
  return operations.every((one) => sums.filter(({ operator }) => operator === one).length <= share);
}

function sumFits(settings: QuestionSettings, sum: Sum): boolean {
  return (
    settings.operations.includes(sum.operator) &&
    sum.operands.every((operand) => Number.isSafeInteger(operand) && operand !== 0) &&
    (isColumn(sum.operator) ? columnFits(settings, sum) : pairFits(settings, sum))
  );
}

function columnFits({ digits, rows, lesson }: QuestionSettings, { operator, operands }: Sum) {
  const rowsFit = operands.every((operand, row) => {
    const signFits = row === 0 || operator !== (operand > 0 ? 'subtract' : 'add');
    return signFits && digitCount(operand) === digits;
  });
  return (
    operands.length === rows &&
    rowsFit &&
    neverNegative(operands) &&
    (!lesson || followsLesson(lesson, operands))
  );
}

function followsLesson({ taught, focus }: Lesson, operands: number[]): boolean {
  const used = formulasOf(operands);
  return (
    used.every((formula) => taught.includes(formula)) &&
    (focus.length === 0 || used.some((formula) => focus.includes(formula)))
  );
}

function pairFits(settings: QuestionSettings, { operator, operands }: Sum): boolean {
  const { digits, secondDigits, shortQuotient } = settings;
  const [first = 0, second = 0] = operands;
  if (operands.length !== 2 || first < 2 || second < 2) return false;
  if (digitCount(first) !== digits || digitCount(second) !== secondDigits) return false;
  if (operator === 'multiply') return true;
  if (first === second || first % second !== 0) return false;
  const fixedLength = shortQuotient && digits > secondDigits;
  return !fixedLength || digitCount(first / second) === digits - secondDigits;
}
