import { createSelector } from "reselect";

import { groupByKeys } from "../../domain/records";
import { EMPTY_ARRAY } from "../../lib/arrays";
import { isFailed, isUnsent } from "../../sync/mutationOrder";
import { isUpload } from "../../sync/mutations";
import { createLocalEvidence } from "../../sync/mutations/evidence";
import { selectEvidenceById } from "./records";
import { selectIsOnline } from "./sync";

/** A Map of unsorted arrays. A task without evidence has no entry. */
const selectEvidenceByTaskId = createSelector([selectEvidenceById], (evidenceById) =>
  groupByKeys(evidenceById.values(), ({ taskId }) => [taskId]),
);

/** Counts queued uploads, but not failed ones. */
export const selectEvidenceCount = (state, taskId) =>
  selectEvidenceByTaskId(state).get(taskId)?.length ?? 0;

function getUploadState(upload, isOnline) {
  if (!upload) return "done";
  if (isFailed(upload)) return "failed";
  return upload.status.state === "sending" && isOnline ? "uploading" : "queued";
}

/**
 * A task's evidence, oldest first and with failed uploads, each with `uploadState` (queued,
 * uploading, done, failed) and, until done, `mutationId` and `errorCode`.
 */
export const selectTaskEvidence = createSelector(
  [selectEvidenceByTaskId, (state) => state.mutations, selectIsOnline, (state, taskId) => taskId],
  (evidenceByTaskId, mutations, isOnline, taskId) => {
    const uploads = mutations.filter(
      (mutation) => isUpload(mutation) && isUnsent(mutation) && mutation.payload.taskId === taskId,
    );
    const findUpload = (id) => uploads.find(({ payload }) => payload.id === id);
    const applied = evidenceByTaskId.get(taskId) ?? EMPTY_ARRAY;
    const isApplied = (id) => applied.some((evidence) => evidence.id === id);

    const uploaded = applied
      .filter(({ id }) => !findUpload(id))
      .sort((first, second) => Date.parse(first.uploadedAt) - Date.parse(second.uploadedAt));
    const unsent = uploads
      .filter((upload) => isFailed(upload) || isApplied(upload.payload.id))
      .map(createLocalEvidence);

    return [...uploaded, ...unsent].map((evidence) => {
      const upload = findUpload(evidence.id);
      return {
        ...evidence,
        uploadState: getUploadState(upload, isOnline),
        mutationId: upload?.id,
        errorCode: upload?.status.errorCode,
      };
    });
  },
);
