import { groupByKeys } from "../../domain/records";
import { formatCount } from "../../lib/format";
import { selectTasksById } from "../../store/selectors/records";
import { selectRequirementEvidence } from "../../store/selectors/requirements";

const NAMED_FILE_COUNT = 3;

const REVIEW_STATE_BY_TASK_STATUS = {
  open: "not submitted",
  in_progress: "not submitted",
  submitted: "awaiting review",
  accepted: "accepted",
  rejected: "rejected",
};

/** "2 files accepted, 1 file rejected: a.pdf, b.pdf, c.pdf", or null without evidence. */
export function selectEvidenceText(state, requirementId) {
  const evidence = selectRequirementEvidence(state, requirementId);
  if (evidence.length === 0) return null;
  const filesByReviewState = groupByKeys(evidence, ({ taskId }) => [
    REVIEW_STATE_BY_TASK_STATUS[selectTasksById(state).get(taskId).status],
  ]);
  const counts = [...filesByReviewState].map(
    ([reviewState, files]) => `${formatCount(files.length, "file")} ${reviewState}`,
  );
  const names = evidence.slice(0, NAMED_FILE_COUNT).map(({ fileName }) => fileName);
  return `${counts.join(", ")}: ${names.join(", ")}`;
}
