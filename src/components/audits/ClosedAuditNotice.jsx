import { formatDate } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectToday } from "../../store/selectors/records";
import { selectIsWaiting } from "../../store/selectors/sync";
import { selectDisplayName } from "../../store/selectors/tasks";
import Callout from "../Callout";

/** The read-only notice of a closed `audit`, with the date and the user who closed it. */
export default function ClosedAuditNotice({ audit }) {
  const today = useSessionState(selectToday);
  const name = useSessionState((state) => selectDisplayName(state, audit.closedBy));
  const isWaiting = useSessionState((state) => selectIsWaiting(state, audit.id));
  return (
    <Callout
      tone={isWaiting ? "warning" : "neutral"}
      icon={isWaiting ? "cloud-upload-outline" : "lock-outline"}
      title={`Closed on ${formatDate(audit.closedAt, today)} by ${name}`}
      message={`This audit is read-only. ${isWaiting ? "Its changes are waiting to sync." : "Its corrective tasks carry on."}`}
    />
  );
}
