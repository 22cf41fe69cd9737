import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Makes a function that draws from a list, the same way on every run. */
export function seededPicker(seed: number) {
  const random = mersenne(seed);
  return <T>(items: readonly T[]): T => items[uniformInt(random, 0, items.length - 1)] as T;
}
