import { possibleSlips, type FormulaSlipKind, type Slip, type SlipKind } from '../abacus/slips';
import { rodsNeeded, stepsOf } from '../abacus/soroban';
import type { FormulaId } from '../model/question';
import { digitAt, digitCount, placeValue, sumOf, wholeNumbers } from '../questions/numbers';
import type { Evidence } from './evidence';

interface WrongAnswer {
  answer: number;
  given: number;
  error: number;
  slips: Slip[];
  /** The value of each rod that the sum uses. */
  rodUnits: number[];
}

/** A wrong answer with only one formula's slips, and the value of each rod where it was used. */
interface Fumble extends WrongAnswer {
  formulaUnits: number[];
}

/** A way of going wrong: how common it is, and the chance that it gives exactly this answer. */
interface Habit<Seen> {
  share: number;
  chanceOf: (seen: Seen) => number;
}

const meanOf = (values: number[]) => sumOf(values) / Math.max(1, values.length);
const exactly = (size: number) => (error: number) => (Math.abs(error) === size ? 1 / 2 : 0);
const upTo = (size: number) => (error: number) =>
  Number.isInteger(error) && Math.abs(error) <= size ? 1 / (2 * size) : 0;
const anyAnswer = ({ error }: WrongAnswer) => 1 / (6 * (Math.abs(error) + 15));

const anyOf =
  (...kinds: SlipKind[]) =>
  ({ slips, error }: WrongAnswer) =>
    meanOf(
      slips.filter(({ kind }) => kinds.includes(kind)).map((slip) => Number(slip.error === error)),
    );

function oneWrongDigit({ answer, given }: WrongAnswer): number {
  const places = wholeNumbers(0, digitCount(Math.max(answer, given)) - 1);
  const wrong = places.filter((place) => digitAt(answer, place) !== digitAt(given, place));
  return wrong.length === 1 ? 1 / (9 * places.length) : 0;
}

const onRods = (units: number[], error: number, chanceOf: (error: number) => number) =>
  meanOf(units.map((unit) => chanceOf(error / unit)));

const onAnyRod =
  (chanceOf: (error: number) => number) =>
  ({ rodUnits, error }: WrongAnswer) =>
    onRods(rodUnits, error, chanceOf);

/** What their shares leave of 1 is for being off by an amount that the child has been off by before. */
export const carelessHabits: Habit<WrongAnswer>[] = [
  { share: 0.05, chanceOf: ({ error }) => exactly(1)(error) },
  { share: 0.04, chanceOf: ({ error }) => exactly(5)(error) },
  { share: 0.04, chanceOf: ({ error }) => exactly(10)(error) },
  { share: 0.1, chanceOf: ({ error }) => upTo(10)(error) },
  { share: 0.08, chanceOf: ({ error }) => upTo(30)(error) },
  { share: 0.07, chanceOf: onAnyRod(exactly(1)) },
  { share: 0.03, chanceOf: onAnyRod(exactly(5)) },
  { share: 0.06, chanceOf: onAnyRod(upTo(9)) },
  { share: 0.08, chanceOf: oneWrongDigit },
  { share: 0.07, chanceOf: anyOf('digitsSwapped') },
  { share: 0.08, chanceOf: anyOf('rowSkipped') },
  { share: 0.06, chanceOf: anyOf('rowTwice', 'wrongSign', 'wrongRod') },
  { share: 0.1, chanceOf: anyAnswer },
];

/** The slip made at one of the formula's steps, or at two. */
const slipped =
  (kind: FormulaSlipKind) =>
  ({ slips, error }: Fumble) => {
    const ofKind = slips.filter((slip) => slip.kind === kind);
    const once = ofKind.map((slip) => Number(slip.error === error));
    const twice = ofKind.flatMap((first) =>
      ofKind
        .filter(({ step }) => step > first.step)
        .map((second) => Number(first.error + second.error === error)),
    );
    return twice.length === 0 ? meanOf(once) : 0.7 * meanOf(once) + 0.3 * meanOf(twice);
  };

const onItsRod =
  (chanceOf: (error: number) => number) =>
  ({ formulaUnits, error }: Fumble) =>
    onRods(formulaUnits, error, chanceOf);

/** What their shares leave of 1 is for fumbles that look just like the child's careless errors. */
export const fumblingHabits: Habit<Fumble>[] = [
  { share: 0.25, chanceOf: slipped('fiveBead') },
  { share: 0.25, chanceOf: slipped('carry') },
  { share: 0.17, chanceOf: slipped('complement') },
  { share: 0.03, chanceOf: onItsRod(exactly(5)) },
  { share: 0.03, chanceOf: onItsRod(exactly(10)) },
  { share: 0.07, chanceOf: onItsRod(upTo(9)) },
  { share: 0.03, chanceOf: ({ error }) => upTo(10)(error) },
  { share: 0.03, chanceOf: ({ error }) => upTo(30)(error) },
  { share: 0.04, chanceOf: anyAnswer },
];

/** The chance of one wrong answer under each habit, in the order of the lists above. */
export interface Clues {
  offBy: number;
  careless: number[];
  fumbled: Map<FormulaId, number[]>;
}

export function cluesIn({ operands, given, uses }: Evidence): Clues {
  const answer = sumOf(operands);
  const steps = stepsOf(operands);
  const wrong = {
    answer,
    given,
    error: given - answer,
    rodUnits: wholeNumbers(0, rodsNeeded(steps) - 1).map(placeValue),
    slips: possibleSlips({ operator: 'mixed', operands }),
  };
  const fumbled = new Map<FormulaId, number[]>();
  for (const formula of uses.keys()) {
    const fumble = {
      ...wrong,
      slips: wrong.slips.filter((slip) => slip.formula === formula),
      formulaUnits: steps
        .filter((step) => step.formula === formula)
        .map(({ rod }) => placeValue(rod)),
    };
    fumbled.set(
      formula,
      fumblingHabits.map(({ chanceOf }) => chanceOf(fumble)),
    );
  }
  return {
    offBy: Math.abs(wrong.error),
    careless: carelessHabits.map(({ chanceOf }) => chanceOf(wrong)),
    fumbled,
  };
}
