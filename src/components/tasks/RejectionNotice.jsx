import { useSessionState } from "../../store/hooks";
import { selectTaskHistory } from "../../store/selectors/taskDetail";
import { selectDisplayName } from "../../store/selectors/tasks";
import Callout from "../Callout";

/** The comment of the latest rejection of `task`, if any. A resubmitted task shows it as neutral. */
export default function RejectionNotice({ task }) {
  const rejection = useSessionState((state) =>
    selectTaskHistory(state, task.id).find(({ toStatus }) => toStatus === "rejected"),
  );
  const reviewerName = useSessionState((state) => selectDisplayName(state, rejection?.byUserId));
  if (!rejection) return null;
  const isResubmitted = task.status === "submitted";
  return (
    <Callout
      tone={isResubmitted ? "neutral" : "danger"}
      icon="comment-alert-outline"
      title={
        isResubmitted
          ? `Resubmitted after ${reviewerName} asked for a change`
          : `${reviewerName} asked for a change`
      }
      message={`“${rejection.comment}”`}
    />
  );
}
