import { useSessionState } from "../../store/hooks";
import { selectTaskHistory } from "../../store/selectors/taskDetail";
import { selectDisplayName } from "../../store/selectors/tasks";
import Callout from "../Callout";

/** The comment of the latest rejection of the task `taskId`, if the user may read its history. */
export default function RejectionNotice({ taskId }) {
  const rejection = useSessionState((state) =>
    selectTaskHistory(state, taskId).find(({ toStatus }) => toStatus === "rejected"),
  );
  const reviewerName = useSessionState((state) => selectDisplayName(state, rejection?.byUserId));
  if (!rejection) return null;
  return (
    <Callout
      tone="danger"
      icon="comment-alert-outline"
      title={`${reviewerName} asked for a change`}
      message={`“${rejection.comment}”`}
    />
  );
}
