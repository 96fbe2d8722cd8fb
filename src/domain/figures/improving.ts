import { formatPace, formatPercent } from '../format';
import type { AttemptLine } from '../model/attempt';
import { figuresOf } from './attempts';

const FEWEST_ATTEMPTS = 4;
const POINTS_MORE_ACCURATE = 5;
const PERCENT_FASTER = 10;

export interface Gain {
  in: 'accuracy' | 'pace';
  before: number;
  after: number;
  /** Whole percentage points of accuracy, or the whole percent of time saved. */
  size: number;
}

/** Sets the later half of some attempts, oldest first, against the earlier half. */
export function gainOf(lines: readonly AttemptLine[]): Gain | null {
  if (lines.length < FEWEST_ATTEMPTS) return null;
  const half = Math.floor(lines.length / 2);
  const [earlier, later] = [figuresOf(lines.slice(0, half)), figuresOf(lines.slice(-half))];
  if (earlier.accuracy === null || later.accuracy === null) return null;

  const points = Math.round(100 * (later.accuracy - earlier.accuracy));
  if (points >= POINTS_MORE_ACCURATE) {
    return { in: 'accuracy', before: earlier.accuracy, after: later.accuracy, size: points };
  }
  const [before, after] = [earlier.msPerQuestion, later.msPerQuestion];
  if (points < 0 || !before || !after) return null;
  const size = Math.round(100 * (1 - after / before));
  return size >= PERCENT_FASTER ? { in: 'pace', before, after, size } : null;
}

export function describeGain(gain: Gain): string {
  return gain.in === 'accuracy'
    ? `Accuracy up from ${formatPercent(gain.before)} to ${formatPercent(gain.after)}`
    : `Faster: from ${formatPace(gain.before)} to ${formatPace(gain.after)} a question`;
}
