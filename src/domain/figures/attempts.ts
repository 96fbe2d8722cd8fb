import type { AttemptLine } from '../model/attempt';
import { decodeMonth } from '../model/monthEncoding';
import type { StudentMonth } from '../model/rollup';
import { sumOf } from '../questions/numbers';
import { accuracyOf } from '../scoring/sums';
import { during, periodsOf, type DayRange, type Step } from './range';

// Lines are given oldest first. A figure with nothing behind it is null, never 0.

const RECENT_ATTEMPTS = 10;

export interface AttemptFigures {
  attempts: number;
  /** From 0 to 1. Each attempt weighs the same, so that one long paper does not swamp a month. */
  accuracy: number | null;
  /** Over the questions reached. */
  msPerQuestion: number | null;
}

export function meanOf(figures: readonly (number | null)[]): number | null {
  const known = figures.filter((figure) => figure !== null);
  return known.length > 0 ? sumOf(known) / known.length : null;
}

export function getPopulationVariance(values: readonly number[]): number {
  const mean = sumOf(values) / values.length;
  return sumOf(values.map((value) => (value - mean) ** 2)) / values.length;
}

export const linesOf = (months: readonly StudentMonth[]): AttemptLine[] =>
  months.flatMap((month) => decodeMonth(month).lines).sort((a, b) => a.finishedAt - b.finishedAt);

export const linesIn = (lines: readonly AttemptLine[], range: DayRange) => during(lines, range);

/** One pass with no intermediate arrays, because `gainOf` calls it for every line of a year. */
export function figuresOf(lines: readonly AttemptLine[]): AttemptFigures {
  let accuracySum = 0;
  let scoredCount = 0;
  let durationMs = 0;
  let reachedCount = 0;
  for (const line of lines) {
    const accuracy = accuracyOf(line);
    if (accuracy !== null) {
      accuracySum += accuracy;
      scoredCount += 1;
    }
    if (line.reached > 0) {
      durationMs += line.durationMs;
      reachedCount += line.reached;
    }
  }
  return {
    attempts: lines.length,
    accuracy: scoredCount > 0 ? accuracySum / scoredCount : null,
    msPerQuestion: reachedCount > 0 ? durationMs / reachedCount : null,
  };
}

export const recentFigures = (lines: readonly AttemptLine[]) =>
  figuresOf(lines.slice(-RECENT_ATTEMPTS));

/** 100 less the population standard deviation of the last 10 accuracies, in percent. */
export function consistencyOf(lines: readonly AttemptLine[]): number | null {
  const percents = lines.slice(-RECENT_ATTEMPTS).map((line) => 100 * (accuracyOf(line) ?? 0));
  if (percents.length < 2) return null;
  // Percentages deviate by 50 at most, so this needs no floor.
  return 100 - Math.sqrt(getPopulationVariance(percents));
}

export const trendOf = (lines: readonly AttemptLine[], range: DayRange, step: Step) =>
  periodsOf(range, step).map((period) => ({ ...period, ...figuresOf(linesIn(lines, period)) }));
