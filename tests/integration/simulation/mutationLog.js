/** Every mutation that any device has shown, and the outcome of those that did not succeed. */
export function createMutationLog() {
  const mutationsById = new Map();
  const discardedIds = new Set();
  const refusedMutations = [];

  return {
    observeState: ({ mutations }) => mutations.forEach((item) => mutationsById.set(item.id, item)),
    markDiscarded: (mutations) => mutations.forEach(({ id }) => discardedIds.add(id)),
    markRefused: (mutation) => refusedMutations.push(mutation),
    /** The mutations that the user never discarded. Each must have been applied. */
    listRetained: () => [...mutationsById.values()].filter(({ id }) => !discardedIds.has(id)),
    /** The mutations that were shown as refused after the faults had ended. */
    listRefused: () => refusedMutations,
  };
}
