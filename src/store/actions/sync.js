import { isFailed } from "../../sync/mutationOrder";
import { QUEUED_STATUS } from "../../sync/mutationQueue";

export function createSyncActions({ engine }) {
  const { store, queue, sender } = engine;

  return {
    syncNow: engine.syncNow,
    async retryMutation(mutationId) {
      const mutation = store.getState().mutations.find(({ id }) => id === mutationId);
      if (mutation && isFailed(mutation)) queue.setStatus(mutationId, QUEUED_STATUS);
      sender.resume();
    },
    discardMutation: queue.discard,
    dismissNotice(noticeId) {
      store.setState(({ notices }) => ({ notices: notices.filter(({ id }) => id !== noticeId) }));
    },
  };
}
