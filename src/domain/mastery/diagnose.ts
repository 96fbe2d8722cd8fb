import { formulaIds, type FormulaId } from '../model/question';
import { digitCount, sumOf } from '../questions/numbers';
import { carelessHabits, cluesIn, fumblingHabits, type Clues } from './clues';
import type { Evidence } from './evidence';

/*
 * For each formula, two accounts of a child's answers compete: "only careless", and "also fumbles
 * this formula". Suspicion is the natural log of how much better the second one predicts them.
 */

/** How often a child with a weak formula is taken to fumble it. */
const FUMBLE_RATE = 0.55;
/** Above this a formula is weak. */
const WEAK = 4;
/** Each right answer takes off 0.8, so from this ceiling seven in a row clear any weakness. */
const CEILING = WEAK + 5.5;
/** However good the past, a new weakness shows within a few mistakes. */
const FLOOR = -6;
/** What a past weakness gives up against a present one, when both would explain the same answers. */
const MENDED_HANDICAP = 2;
const LEAST_MISTAKES = 2;

/** How many of a child's own sums, and own errors, count as much as what is usual. */
const USUAL_WEIGHT = { sums: 10, errors: 4 };
/** The share of a child's fumbles that follow one habit. */
const STEADINESS = 0.8;

interface Observation extends Evidence {
  /** Sums of a size class are within about twice each other's length. */
  size: number;
  /** Null for a right answer. */
  clues: Clues | null;
}

/** The weak formulas, weakest first, from evidence that is oldest first. */
export function diagnose(evidence: readonly Evidence[]): FormulaId[] {
  let unexplained = evidence.map((one): Observation => ({
    ...one,
    size: Math.round(Math.log2(sumOf(one.operands.map(digitCount)))),
    clues: one.right ? null : cluesIn(one),
  }));
  const weak: FormulaId[] = [];
  for (;;) {
    const prime = formulaIds
      .map((formula) => suspicionOf(formula, unexplained))
      .reduce((best, next) => (next.ever > best.ever ? next : best));
    if (prime.ever <= WEAK) return weak;
    if (prime.now > WEAK) weak.push(prime.formula);
    // Its sums say nothing against the other formulas in them, even once it has been mended.
    unexplained = unexplained.filter(({ uses }) => !uses.has(prime.formula));
  }
}

function suspicionOf(formula: FormulaId, observations: Observation[]) {
  const meetings = observations.filter(({ uses }) => uses.has(formula));
  if (meetings.filter(({ right }) => !right).length < LEAST_MISTAKES)
    return { formula, now: 0, ever: 0 };

  const others = observations.filter(({ uses }) => !uses.has(formula));
  const carelessRate = carelessRates(others);
  const careless = carelessModel();
  for (const { clues } of others) if (clues) careless(clues);
  const fumbling = fumblingModel();

  let now = 0;
  let total = 0;
  let peak = 0;
  for (const { uses, size, clues } of meetings) {
    let ratio = chanceOfNoFumble(uses.get(formula) ?? 1);
    if (clues) {
      const ifCareless = careless(clues);
      const ifFumbled = fumbling([...(clues.fumbled.get(formula) ?? []), ifCareless]);
      ratio += ((1 - ratio) * ifFumbled) / (carelessRate(size) * ifCareless);
    }
    now = Math.min(CEILING, Math.max(FLOOR, now + Math.log(ratio)));
    total = Math.max(FLOOR, total + Math.log(ratio));
    peak = Math.max(peak, total);
  }
  return { formula, now, ever: Math.max(total, peak - MENDED_HANDICAP) };
}

/** A formula that has just gone right is likelier to go right again in the same sum. */
const chanceOfNoFumble = (uses: number) => (1 - FUMBLE_RATE) ** Math.sqrt(uses);

/** How often the child gets a sum of each size wrong. Long sums go wrong more, for everyone. */
function carelessRates(observations: Observation[]): (size: number) => number {
  const sums: number[] = [];
  const wrong: number[] = [];
  for (const { size, right } of observations) {
    sums[size] = (sums[size] ?? 0) + 1;
    if (!right) wrong[size] = (wrong[size] ?? 0) + 1;
  }
  return (size) => {
    const usual = Math.max(0.2, 1 - 0.98 ** (2 ** size));
    return (
      ((wrong[size] ?? 0) + usual * USUAL_WEIGHT.sums) / ((sums[size] ?? 0) + USUAL_WEIGHT.sums)
    );
  };
}

/** The habits' shares, and last what they leave of 1. */
function sharesOf(habits: { share: number }[]): number[] {
  const shares = habits.map(({ share }) => share);
  return [...shares, 1 - sumOf(shares)];
}

const blend = (weights: number[], chances: number[]) =>
  weights.reduce((sum, weight, habit) => sum + weight * (chances[habit] ?? 0), 0) / sumOf(weights);

/**
 * Gives a wrong answer's chance for this child, then learns from it. Carelessness is any mix of
 * habits, so each error is shared among those that could have made it.
 */
function carelessModel(): (clues: Clues) => number {
  let counts = sharesOf(carelessHabits).map((share) => share * USUAL_WEIGHT.errors);
  const timesOffBy = new Map<number, number>();
  let errors = 0;
  return ({ careless, offBy }) => {
    const times = timesOffBy.get(offBy) ?? 0;
    const chances = [...careless, times && times / (2 * errors)];
    const chance = blend(counts, chances);
    const all = chance * (USUAL_WEIGHT.errors + errors);
    counts = counts.map((count, habit) => count + (count * (chances[habit] ?? 0)) / all);
    timesOffBy.set(offBy, times + 1);
    errors++;
    return chance;
  };
}

/** The same for fumbles. A formula is fumbled mostly in one way, so belief gathers on one habit. */
function fumblingModel(): (chances: number[]) => number {
  const usual = sharesOf(fumblingHabits);
  let beliefs = usual;
  return (chances) => {
    const stray = (1 - STEADINESS) * blend(usual, chances);
    const steady = chances.map((one) => STEADINESS * one + stray);
    const chance = blend(beliefs, steady);
    beliefs = beliefs.map((belief, habit) => (belief * (steady[habit] ?? 0)) / chance);
    return chance;
  };
}
