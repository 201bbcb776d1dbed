/** A seeded generator (a 32-bit linear congruential one), for reproducible test data. */
export function createRandom(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1);

  /** Returns an integer in [0, limit), from the high bits, which have the longest period. */
  function getInteger(limit) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  }

  /** Returns undefined for an empty array. */
  const pick = (items) => items[getInteger(items.length)];

  return {
    getInteger,
    pick,
    pickWeighted: (items) => pick(items.flatMap((item) => Array(item.weight).fill(item))),
    hasChance: (percent) => getInteger(100) < percent,
    createId: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => getInteger(16).toString(16)),
  };
}
