import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { probit } from 'simple-statistics';

export class Dice {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  int(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  chance(probability: number): boolean {
    return uniformFloat64(this.generator) < probability;
  }

  pick<Item>(items: readonly [Item, ...Item[]]): Item {
    return items[this.int(0, items.length - 1)] ?? items[0];
  }

  /** A log-normal amount: mostly near the usual one, now and then far above. */
  around(cents: number, spread: number): number {
    const deviation = probit(uniformFloat64(this.generator));
    return Math.round(cents * Math.exp(spread * deviation));
  }

  /** Puts a digit for each `#`, and a digit or a letter for each `?`. */
  descriptor(pattern: string): string {
    return pattern.replace(/[#?]/g, slot =>
      this.int(0, slot === '#' ? 9 : 35)
        .toString(36)
        .toUpperCase(),
    );
  }
}
