import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both ends included. */
  int(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<T>(items: readonly T[]): T;
  /** An index, as likely as its share of the weights. */
  weighted(weights: readonly number[]): number;
  shuffled<T>(items: readonly T[]): T[];
}

/** Mersenne Twister, because the lighter generators start alike from neighbouring seeds. */
export function seededRandom(seed: number): Random {
  const generator = mersenne(seed);
  const int = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    int,
    chance: (probability) => uniformFloat32(generator) < probability,
    pick(items) {
      const item = items.length > 0 ? items[int(0, items.length - 1)] : undefined;
      if (item === undefined) throw new RangeError('There is nothing to pick from.');
      return item;
    },
    weighted(weights) {
      let all = 0;
      for (let index = 0; index < weights.length; index++) all += weights[index] ?? 0;
      const point = uniformFloat32(generator) * all;
      let passed = 0;
      for (let index = 0; index < weights.length; index++) {
        passed += weights[index] ?? 0;
        if (point < passed) return index;
      }
      throw new RangeError('There is nothing to pick from.');
    },
    shuffled(items) {
      const left = [...items];
      return items.flatMap(() => left.splice(int(0, left.length - 1), 1));
    },
  };
}
