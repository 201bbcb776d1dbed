import { EVIDENCE_MIME_TYPES, getEvidenceMimeType } from "../../domain/evidence";
import { MAX_EVIDENCE_COUNT, MAX_FILE_NAME_LENGTH } from "../../domain/limits";
import { AppError, rethrowAs } from "../../lib/AppError";
import { ignoreFailure } from "../../lib/async";
import { getErrorMessage } from "../../lib/errorMessages";
import { isFailed, isUnsent } from "../../sync/mutationOrder";
import { isUpload } from "../../sync/mutations";
import { countEvidence } from "../../sync/mutations/evidence";
import { readJson } from "../../sync/storage";
import { getCaptureTargetKey } from "../../sync/storageKeys";
import { selectRecords } from "../selectors/records";

function waitUntilLoaded(store) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!store.getState().replica.isLoaded) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}

export function createEvidenceActions({ services, engine, writer }) {
  const { store, queue, evidenceFiles } = engine;
  const { pickers, storage } = services;
  const captureTargetKey = getCaptureTargetKey(store.getState().userId);

  /** `file` is a picker's {uri, fileName, mimeType, sizeBytes}. Resolves with the evidence id. */
  async function addEvidence(taskId, file) {
    const payload = {
      id: services.createId(),
      eventId: services.createId(),
      taskId,
      fileName: Array.from(file.fileName.trim()).slice(-MAX_FILE_NAME_LENGTH).join(""),
      mimeType: getEvidenceMimeType(file),
      sizeBytes: file.sizeBytes,
    };
    const upload = { orgId: store.getState().orgId, payload };
    await queue.load();
    writer.checkMutation("addEvidence", payload);
    try {
      await evidenceFiles.saveQueued(upload, file.uri);
      await writer.enqueue("addEvidence", payload);
    } catch (error) {
      await ignoreFailure(evidenceFiles.deleteQueued([upload]));
      throw error;
    }
    return payload.id;
  }

  /** Adds each acceptable file, and resolves with the {fileName, error} of the others. */
  async function addFiles(taskId, files) {
    const refusals = [];
    for (const file of files) {
      await addEvidence(taskId, file).catch((error) =>
        refusals.push({ fileName: file.fileName, error }),
      );
      // The picker's copy would outlive a sign-out or a loss of access.
      await ignoreFailure(pickers.deletePickedFile(file.uri));
    }
    return refusals;
  }

  function openPicker(source, remainingCount) {
    if (source === "camera") return pickers.takePhoto();
    if (source === "photos") return pickers.pickPhotos(remainingCount);
    return pickers.pickDocuments(EVIDENCE_MIME_TYPES);
  }

  /**
   * Picks files from `source` (camera, photos or files) and adds them to the task.
   * Resolves with {isDenied, refusals}.
   */
  async function pickEvidence(taskId, source) {
    const remainingCount =
      MAX_EVIDENCE_COUNT - countEvidence(selectRecords(store.getState()), taskId);
    if (remainingCount <= 0) throw new AppError("evidence_limit_reached");
    // Android may kill the app while a picker is open. See recoverCapturedPhotos.
    await ignoreFailure(storage.setItem(captureTargetKey, JSON.stringify({ taskId })));
    try {
      const { status, files } = await openPicker(source, remainingCount);
      return { isDenied: status === "denied", refusals: await addFiles(taskId, files) };
    } finally {
      await ignoreFailure(storage.removeItem(captureTargetKey));
    }
  }

  /** Adds the photos that were being picked when the system killed the app. */
  async function recoverCapturedPhotos() {
    const target = await readJson(storage, captureTargetKey);
    if (!target) return;
    await waitUntilLoaded(store);
    const refusals = await addFiles(target.taskId, await pickers.getPendingFiles());
    for (const { fileName, error } of refusals) {
      engine.addNotice(`${fileName} wasn't added. ${getErrorMessage(error)}`);
    }
    await storage.removeItem(captureTargetKey);
  }

  /** The server commits a fully sent upload even if it is cancelled, possibly after a deletion. */
  function isAwaitingResponse(uploadId) {
    const { mutations, uploadProgress } = store.getState();
    const state = mutations.find(({ id }) => id === uploadId)?.status.state;
    return state === "sending" && uploadProgress === 1;
  }

  /**
   * An unfinished upload is cancelled. The server is still asked to delete the evidence, because
   * it may have stored the file and only its response was lost.
   */
  async function removeEvidence(id) {
    const upload = store
      .getState()
      .mutations.find((item) => isUpload(item) && item.payload.id === id && isUnsent(item));
    if (!upload || !isFailed(upload)) {
      const { taskId, fileName } = writer.getRecord("evidence", id);
      const eventId = services.createId();
      await writer.enqueue("removeEvidence", { id, taskId, fileName, eventId });
    }
    if (upload && !isAwaitingResponse(upload.id)) await queue.discard(upload.id);
  }

  const getEvidenceUri = (evidence, orgId = store.getState().orgId) =>
    evidenceFiles.getUri(orgId, evidence);

  /** `orgId` defaults to the open organisation. */
  async function openEvidence(evidence, orgId) {
    const { fileName, mimeType } = evidence;
    const uri = await getEvidenceUri(evidence, orgId);
    await rethrowAs("no_viewer", services.openFile({ uri, fileName, mimeType }));
  }

  return {
    addEvidence,
    pickEvidence,
    recoverCapturedPhotos: () => ignoreFailure(recoverCapturedPhotos()),
    removeEvidence,
    getEvidenceUri,
    openEvidence,
  };
}
