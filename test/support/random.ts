import { found } from '@fullchair/domain';
import seedrandom from 'seedrandom';

export interface Random {
  /** Returns an integer from 0 up to, but excluding, `limit`. */
  nextInt(limit: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const nextFloat = seedrandom(String(seed));
  const nextInt = (limit: number): number => Math.floor(nextFloat() * limit);
  return {
    nextInt,
    nextBoolean: (probability) => nextFloat() < probability,
    pickItem: (items) => found(items[nextInt(items.length)]),
  };
}
