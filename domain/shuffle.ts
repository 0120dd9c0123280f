import { sortBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/**
 * The same `seed` always gives the same order. Items with a higher weight tend to come first
 * (Efraimidis-Spirakis sampling).
 */
export function shuffleItems<Item>(
  items: Item[],
  seed: number,
  getWeight: (item: Item) => number = () => 1,
): Item[] {
  const generator = mersenne(seed);
  const entries = items.map((item) => ({
    item,
    sortKey: -Math.log(uniformFloat64(generator)) / getWeight(item),
  }));
  return sortBy(entries, ['sortKey']).map(({ item }) => item);
}
