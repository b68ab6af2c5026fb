import seedrandom from 'seedrandom';

export class RandomSource {
  readonly #getFraction: () => number;

  constructor(seed: string) {
    this.#getFraction = seedrandom(seed);
  }

  drawBoolean(probability: number): boolean {
    return this.#getFraction() < probability;
  }

  /** Returns an integer in [0, `limit`). */
  drawInteger(limit: number): number {
    return Math.floor(this.#getFraction() * limit);
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }
}
