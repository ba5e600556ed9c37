import { createHash } from 'node:crypto';

/** Choices that depend on the seed alone. */
export function seededRandom(seed) {
  let draws = 0;
  const fraction = () => createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(fraction() * limit);
  const pick = (items) => items[below(items.length)];
  return {
    below,
    pick,
    chance: (probability) => fraction() < probability,
    /** One of the names, each as likely as its weight. */
    weighted(weights) {
      let left = below(Object.values(weights).reduce((sum, weight) => sum + weight));
      return Object.keys(weights).find((name) => (left -= weights[name]) < 0);
    },
  };
}
