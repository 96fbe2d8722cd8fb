import { generateQuestions, weakFormulas, type QuestionSettings } from '../../../src/domain';
import { formulaIds } from '../../../src/domain/model/question';
import { wholeNumbers } from '../../../src/domain/questions/numbers';
import { seededRandom, type Random } from '../../../src/domain/questions/random';
import { answersOf, carelessness, type Pupil } from './pupils';

const plain: QuestionSettings = {
  operations: ['mixed'],
  digits: 2,
  secondDigits: 1,
  rows: 5,
  questionCount: 60,
};

export const trialSums = {
  plain,
  lesson: { ...plain, lesson: { taught: [...formulaIds], focus: [] } },
} satisfies Record<string, QuestionSettings>;

export interface Trial {
  sums: QuestionSettings;
  pupils: number;
  seed: number;
}

/** Each pupil does 120 sums of their own. */
function diagnosed(pupil: Pupil, sums: QuestionSettings, random: Random) {
  const questions = [1, 2].flatMap(() => generateQuestions(sums, random.int(0, 0x7fffffff)));
  return weakFormulas(answersOf(pupil, questions, random));
}

/**
 * The share of pupils whose weak formula is named first. They take the 34 formulas in turn, fumble
 * theirs 55% of the times they meet it, and are careless in one answer in ten besides.
 */
export function namedFirst(
  how: NonNullable<Pupil['fumbles']>['how'],
  { sums, pupils, seed }: Trial,
): number {
  const random = seededRandom(seed);
  const formulas = wholeNumbers(1, pupils)
    .flatMap(() => formulaIds)
    .slice(0, pupils);
  const named = formulas.filter((formula) => {
    const careless = { how: random.pick(Object.values(carelessness)), rate: 0.1 };
    return (
      diagnosed({ careless, fumbles: { formula, how, rate: 0.55 } }, sums, random)[0] === formula
    );
  });
  return named.length / pupils;
}

/** The share of pupils given any weak formula, when they are only careless in one answer in five. */
export function falseAlarms(how: Pupil['careless']['how'], { sums, pupils, seed }: Trial): number {
  const random = seededRandom(seed);
  const pupil = { careless: { how, rate: 0.2 } };
  return (
    wholeNumbers(1, pupils).filter(() => diagnosed(pupil, sums, random).length > 0).length / pupils
  );
}
