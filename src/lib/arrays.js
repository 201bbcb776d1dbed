/** A shared empty array, so that selectors return a stable reference. */
export const EMPTY_ARRAY = Object.freeze([]);

export const getIds = (items) => items.map(({ id }) => id);

export function splitIntoBatches(items, batchSize) {
  const batches = [];
  for (let start = 0; start < items.length; start += batchSize) {
    batches.push(items.slice(start, start + batchSize));
  }
  return batches;
}
