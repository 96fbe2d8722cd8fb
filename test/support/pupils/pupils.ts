import { possibleSlips, type SlipKind } from '../../../src/domain/abacus/slips';
import { stepsOf } from '../../../src/domain/abacus/soroban';
import type { AnsweredQuestion } from '../../../src/domain/mastery/mastery';
import type { FormulaId, Question } from '../../../src/domain/model/question';
import { digitAt, digitCount, placeValue } from '../../../src/domain/questions/numbers';
import type { Random } from '../../../src/domain/questions/random';

/** These give how far off the answer is. `step` is the one fumbled, and `unit` its rod's value. */
type Carelessness = (question: Question, random: Random) => number;
type Fumbling = (question: Question, random: Random, step: number, unit: number) => number;

const eitherWay = (size: number, random: Random) => random.pick([size, -size]);

/** The error of the first of these kinds that the sum allows; failing that, off by one. */
const slipOf =
  (...kinds: SlipKind[]) =>
  (question: Question, random: Random, step?: number) => {
    const slips = possibleSlips(question).filter(
      (slip) => step === undefined || slip.step === step,
    );
    const kind = kinds.find((one) => slips.some((slip) => slip.kind === one));
    return kind ? random.pick(slips.filter((slip) => slip.kind === kind)).error : 1;
  };

const carelessWays = {
  'off by 1': (_, random) => eitherWay(1, random),
  'off by 5': (_, random) => eitherWay(5, random),
  'off by 10': (_, random) => eitherWay(10, random),
  'off by up to 20': (_, random) => eitherWay(random.int(1, 20), random),
  'a wrong digit': ({ answer }, random) => {
    const place = random.int(0, digitCount(answer) - 1);
    const digit = digitAt(answer, place);
    return (((digit + random.int(1, 9)) % 10) - digit) * placeValue(place);
  },
  'a skipped row': slipOf('rowSkipped'),
  'swapped digits': slipOf('digitsSwapped'),
} satisfies Record<string, Carelessness>;

export const carelessness = {
  ...carelessWays,
  'any of these': (question, random) => random.pick(Object.values(carelessWays))(question, random),
} satisfies Record<string, Carelessness>;

/** A big friend has no five-bead to forget and a small friend no carry, so each falls back on the other. */
const fumblingWays = {
  'five-bead': slipOf('fiveBead', 'carry'),
  carry: slipOf('carry', 'fiveBead'),
  'wrong complement': slipOf('complement'),
  'no known slip': (_, random, __, unit) =>
    eitherWay(random.pick([2, 3, 4, 6, 7, 8]) * unit, random),
} satisfies Record<string, Fumbling>;

export const fumbling = {
  ...fumblingWays,
  'any of these': (question, random, step, unit) =>
    random.pick<Fumbling>(Object.values(fumblingWays))(question, random, step, unit),
} satisfies Record<string, Fumbling>;

export interface Pupil {
  /** `rate` is the share of answers, of those not fumbled. */
  careless: { how: Carelessness; rate: number };
  /** `rate` is the share of the steps that need the formula. */
  fumbles?: { formula: FormulaId; how: Fumbling; rate: number };
}

/** What a simulated pupil answers to these columns. */
export function answersOf(
  { careless, fumbles }: Pupil,
  questions: Question[],
  random: Random,
): AnsweredQuestion[] {
  return questions.map((question) => {
    let error = 0;
    if (fumbles) {
      stepsOf(question.operands).forEach(({ formula, rod }, step) => {
        if (formula === fumbles.formula && random.chance(fumbles.rate)) {
          error += fumbles.how(question, random, step, placeValue(rod));
        }
      });
    }
    if (error === 0 && random.chance(careless.rate)) error = careless.how(question, random);
    return { question, given: Math.abs(question.answer + error) };
  });
}
