import { formatPace, formatPercent } from '../format';
import type { AttemptLine } from '../model/attempt';
import { sumOf } from '../questions/numbers';
import { figuresOf, getPopulationVariance } from './attempts';

const FEWEST_ATTEMPTS = 4;
const POINTS_MORE_ACCURATE = 5;
const PERCENT_FASTER = 10;
const STANDARD_ERRORS = 1.96;

export interface Gain {
  in: 'accuracy' | 'pace';
  before: number;
  after: number;
  /** Whole percentage points of accuracy, or the whole percent of time saved. */
  size: number;
}

/** Computes `figure` for each half of `lines`, and tests the difference against `STANDARD_ERRORS`. */
function compareHalves(lines: readonly AttemptLine[], figure: 'accuracy' | 'msPerQuestion') {
  const size = Math.floor(lines.length / 2);
  const halves = [lines.slice(0, size), lines.slice(-size)];
  const computeFigure = (sample: AttemptLine[]) => figuresOf(sample)[figure] ?? 0;
  const [before = 0, after = 0] = halves.map(computeFigure);
  const varianceSum = sumOf(
    halves.map((half) => getPopulationVariance(half.map((line) => computeFigure([line])))),
  );
  const isSignificant =
    lines.length >= FEWEST_ATTEMPTS &&
    Math.abs(after - before) > STANDARD_ERRORS * Math.sqrt(varianceSum / (size - 1));
  return { before, after, isSignificant };
}

/** How a student has got better over some attempts, oldest first, if they have. */
export function gainOf(lines: readonly AttemptLine[]): Gain | null {
  const { isSignificant: accuracyMoved, ...accuracy } = compareHalves(lines, 'accuracy');
  const points = Math.round(100 * (accuracy.after - accuracy.before));
  if (accuracyMoved && points >= POINTS_MORE_ACCURATE) {
    return { in: 'accuracy', ...accuracy, size: points };
  }
  const paced = lines.filter(({ reached }) => reached > 0);
  const { isSignificant, ...pace } = compareHalves(paced, 'msPerQuestion');
  const size = Math.round(100 * (1 - pace.after / pace.before));
  return isSignificant && points >= 0 && size >= PERCENT_FASTER
    ? { in: 'pace', ...pace, size }
    : null;
}

export function describeGain(gain: Gain): string {
  return gain.in === 'accuracy'
    ? `Accuracy up from ${formatPercent(gain.before)} to ${formatPercent(gain.after)}`
    : `Faster: from ${formatPace(gain.before)} to ${formatPace(gain.after)} a question`;
}
