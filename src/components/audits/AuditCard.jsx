import { useNavigation } from "@react-navigation/native";
import { isClosed, isFindingOpen, MEETING_TYPES } from "../../domain/audits";
import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectAuditFindings, selectAuditMeetings } from "../../store/selectors/audits";
import { selectTasksById, selectToday } from "../../store/selectors/records";
import { styles } from "../../styles/components/audits/AuditCard.styles";
import Card from "../Card";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import IconTile from "../IconTile";
import RowContent from "../RowContent";
import { AUDIT_STATUS_APPEARANCE, SEVERITY_APPEARANCE } from "../statusAppearance";
import WaitingMark from "../WaitingMark";
import { formatAuditCountdown } from "./auditText";
import { useAuditSubtitle } from "./useAuditSubtitle";

function getProgressChip(audit, meetings, today) {
  if (audit.status === "in_progress") {
    const doneCount = meetings.filter(({ done }) => done).length;
    return { tone: "info", label: `${doneCount} of ${MEETING_TYPES.length} meetings` };
  }
  if (isClosed(audit)) return null;
  return audit.startDate < today
    ? { tone: "warning", label: "Not started yet" }
    : { label: formatAuditCountdown(audit, today) };
}

function getFindingChip(audit, findings, tasksById) {
  const openFindings = findings.filter((finding) => isFindingOpen(finding, tasksById));
  const majorCount = openFindings.filter(({ severity }) => severity === "major").length;
  if (majorCount > 0) {
    return { ...SEVERITY_APPEARANCE.major, label: formatCount(majorCount, "open major finding") };
  }
  if (openFindings.length > 0) {
    // A closed audit takes no new corrective task, so a finding without one needs no action.
    const isActionable = !isClosed(audit) || openFindings.some((item) => item.correctiveTaskId);
    return isActionable
      ? { tone: "warning", label: formatCount(openFindings.length, "open finding") }
      : { label: `${formatCount(openFindings.length, "finding")} without a task` };
  }
  return isClosed(audit) ? { tone: "success", label: "No open findings" } : null;
}

/** One `audit` of the Audits tab. */
export default function AuditCard({ audit }) {
  const navigation = useNavigation();
  const today = useSessionState(selectToday);
  const tasksById = useSessionState(selectTasksById);
  const meetings = useSessionState((state) => selectAuditMeetings(state, audit.id));
  const findings = useSessionState((state) => selectAuditFindings(state, audit.id));
  const subtitle = useAuditSubtitle(audit);
  const chips = [
    getProgressChip(audit, meetings, today),
    getFindingChip(audit, findings, tasksById),
  ].filter(Boolean);

  return (
    <Card
      onPress={() => navigation.navigate("AuditDetail", { auditId: audit.id })}
      style={styles.card}
    >
      <RowContent
        leading={<IconTile {...AUDIT_STATUS_APPEARANCE[audit.status]} />}
        title={audit.title}
        subtitle={subtitle}
        hasChevron
      />
      <ChipRow>
        {chips.map((chip) => (
          <Chip key={chip.label} {...chip} />
        ))}
        <WaitingMark recordId={audit.id} />
      </ChipRow>
    </Card>
  );
}
