import { selectBlockedChanges } from "../../../../src/store/selectors/sync";
import { isFailed } from "../../../../src/sync/mutationOrder";

/** Calls `injectFault` instead of the device's nth next write. */
function interceptLaterWrite({ device, random }, injectFault) {
  let remainingCount = random.getInteger(12);
  device.interceptWrite = (write) => (remainingCount-- === 0 ? injectFault() : write());
}

export function discardMutation(device, mutationLog, mutation) {
  const { dependents } = selectBlockedChanges(device.getState(), mutation.id);
  mutationLog.markDiscarded([mutation, ...dependents]);
  return device.actions.discardMutation(mutation.id);
}

export const deviceOperations = [
  { weight: 4, run: ({ device }) => device.setConnected(false) },
  { weight: 8, run: ({ device }) => device.setConnected(true) },
  { weight: 20, run: ({ actions }) => actions.syncNow() },
  { weight: 3, run: ({ device }) => device.kill() },
  { weight: 1, run: ({ device }) => device.cachedFiles.deletePath("") },
  { weight: 1, run: ({ actions }) => actions.openOrganisation(null) },
  {
    weight: 3,
    run: (context) => interceptLaterWrite(context, async () => context.device.kill()),
  },
  {
    weight: 3,
    run: (context) => interceptLaterWrite(context, () => Promise.reject(new Error("disk is full"))),
  },
  {
    weight: 6,
    run({ device, actions, state, mutationLog, random }) {
      const mutation = random.pick(state.mutations.filter(isFailed));
      if (!mutation) return undefined;
      if (random.hasChance(30)) return actions.retryMutation(mutation.id);
      return discardMutation(device, mutationLog, mutation);
    },
  },
];
