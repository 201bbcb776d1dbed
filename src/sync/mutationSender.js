import { ignoreFailure } from "../lib/async";
import { createBackoff } from "./backoff";
import { findSendableMutation } from "./mutationOrder";
import { QUEUED_STATUS } from "./mutationQueue";
import { MUTATION_DEFINITIONS } from "./mutations";

const MAX_SERVER_ERROR_COUNT = 5;

/** A refusal is final. Every other failure is transient, so the mutation is sent again. */
function isRefusal({ code, status }) {
  if (code === "file_missing") return true;
  return status >= 400 && status < 500 && status !== 401 && status !== 429;
}

function getStatusAfterError(status, error) {
  const serverErrorCount = status.serverErrorCount + (error.status === 500 ? 1 : 0);
  return isRefusal(error) || serverErrorCount >= MAX_SERVER_ERROR_COUNT
    ? { state: "failed", serverErrorCount, errorCode: error.code }
    : { state: "queued", serverErrorCount, errorCode: error.code };
}

/**
 * Sends the queue in two channels, one for uploads and one for other requests, each with one request
 * in flight, so that a slow upload blocks only its own task.
 */
export function createMutationSender({
  store,
  api,
  queue,
  evidenceFiles,
  signal,
  onSettled,
  addNotice,
}) {
  async function sendMutation(mutation, requestSignal) {
    const definition = MUTATION_DEFINITIONS[mutation.type];
    const options = {
      orgId: mutation.orgId,
      idempotencyKey: mutation.id,
      clientTime: mutation.clientTime,
      signal: requestSignal,
    };
    if (definition.isUpload) {
      store.setState({ uploadProgress: 0 });
      options.file = await evidenceFiles.createUploadPart(mutation);
      options.onProgress = (uploadProgress) => store.setState({ uploadProgress });
    }
    try {
      const response = await definition.send(api, mutation.payload, options);
      const notice = definition.getNotice?.(mutation.payload, response);
      if (notice) addNotice(notice);
    } catch (error) {
      if (!(definition.isDeletion && error.code === "not_found")) throw error;
    }
    if (definition.isUpload) await ignoreFailure(evidenceFiles.cacheUploaded(mutation));
  }

  function createChannel(isUploadChannel) {
    const backoff = createBackoff(updateChannel);
    let activeRequest = null;

    async function sendAndRecord(mutation) {
      const controller = new AbortController();
      activeRequest = { id: mutation.id, controller };
      queue.setStatus(mutation.id, { ...mutation.status, state: "sending" });

      const error = await sendMutation(mutation, controller.signal).catch((failure) => failure);
      if (signal.aborted) return;
      if (!controller.signal.aborted) recordOutcome(mutation, error);
      activeRequest = null;
      updateChannel();
    }

    function recordOutcome(mutation, error) {
      const status = error
        ? getStatusAfterError(mutation.status, error)
        : { ...QUEUED_STATUS, state: "acknowledged" };
      queue.setStatus(mutation.id, status);
      if (status.state === "queued") {
        backoff.schedule(error);
      } else {
        backoff.reset();
        onSettled({ ...mutation, status });
      }
    }

    /** Sends the next mutation, or cancels an obsolete request. */
    function updateChannel() {
      const { mutations, isConnected } = store.getState();
      if (activeRequest) {
        // The request is cancelled if its mutation was discarded, or failed with its organisation.
        const state = mutations.find(({ id }) => id === activeRequest.id)?.status.state;
        if (!state || state === "failed") activeRequest.controller.abort();
        return;
      }
      if (signal.aborted || !isConnected || backoff.isWaiting()) return;
      const mutation = findSendableMutation(mutations, isUploadChannel);
      if (mutation) sendAndRecord(mutation);
    }

    return { update: updateChannel, backoff };
  }

  const channels = [createChannel(true), createChannel(false)];
  const resetBackoffs = () => channels.forEach((channel) => channel.backoff.reset());
  const updateChannels = () => channels.forEach((channel) => channel.update());

  store.subscribe((state, previousState) => {
    if (state.mutations !== previousState.mutations) updateChannels();
  });
  signal.addEventListener("abort", resetBackoffs);

  return {
    /** Sends at once, without waiting for a backoff to end. */
    resume() {
      resetBackoffs();
      updateChannels();
    },
  };
}
