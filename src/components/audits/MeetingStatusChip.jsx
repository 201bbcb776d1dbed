import { isClosed } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectAuditsById } from "../../store/selectors/audits";
import Chip from "../Chip";

export default function MeetingStatusChip({ meeting }) {
  const audit = useSessionState((state) => selectAuditsById(state).get(meeting.auditId));
  if (meeting.done) return <Chip label="Done" tone="success" />;
  return <Chip label={audit && isClosed(audit) ? "Not held" : "Pending"} />;
}
