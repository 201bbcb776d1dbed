import { useNavigation } from "@react-navigation/native";
import { isClosed, isFindingOpen } from "../../domain/audits";
import { formatDate } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectAuditsById } from "../../store/selectors/audits";
import {
  selectRequirementsById,
  selectTasksById,
  selectToday,
} from "../../store/selectors/records";
import { selectDisplayName } from "../../store/selectors/tasks";
import AppText from "../AppText";
import Callout from "../Callout";
import Card from "../Card";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import RowContent from "../RowContent";
import ScrollContent from "../ScrollContent";
import SectionHeader from "../SectionHeader";
import RefusedChanges from "../sync/RefusedChanges";
import TaskRow from "../tasks/TaskRow";
import WaitingMark from "../WaitingMark";
import SeverityChip from "./SeverityChip";
import TextSection from "./TextSection";

const MAX_HEADLINE_LENGTH = 160;

function formatMissingTask(audit, finding) {
  if (isClosed(audit)) return "None. The audit is closed, so one can't be added.";
  return finding.severity === "major"
    ? "None yet. The audit can't close without one."
    : "None yet. The finding stays open until one is accepted.";
}

/** A `finding` with its requirement, its corrective task and the root cause. */
export default function FindingContent({ finding }) {
  const { auditId, requirementId, requirementCode, severity, description } = finding;
  const navigation = useNavigation();
  const today = useSessionState(selectToday);
  const audit = useSessionState((state) => selectAuditsById(state).get(auditId));
  const requirement = useSessionState((state) => selectRequirementsById(state).get(requirementId));
  const authorName = useSessionState((state) => selectDisplayName(state, finding.createdBy));
  const tasksById = useSessionState(selectTasksById);
  const task = tasksById.get(finding.correctiveTaskId);
  const isOpen = isFindingOpen(finding, tasksById);

  return (
    <ScrollContent isRefreshable>
      <RefusedChanges recordId={auditId} />
      <ChipRow>
        <SeverityChip severity={severity} />
        {isOpen ? (
          <Chip label="Open" icon="circle-outline" />
        ) : (
          <Chip label="Resolved" tone="success" icon="check-circle" />
        )}
        <WaitingMark recordId={finding.id} />
      </ChipRow>
      <AppText variant={description.length > MAX_HEADLINE_LENGTH ? "body" : "section"} selectable>
        {description}
      </AppText>
      <AppText variant="secondary">
        {`${audit.title} · Raised by ${authorName} on ${formatDate(finding.createdAt, today)}`}
      </AppText>
      {isOpen && severity === "major" && requirement?.applicable && (
        <Callout
          tone="danger"
          icon="alert-circle"
          message={`${requirementCode} is non-compliant until the corrective task is accepted.`}
        />
      )}
      <SectionHeader title="Requirement" detail={requirement ? undefined : "Since deleted"} />
      <Card
        onPress={requirement && (() => navigation.navigate("RequirementDetail", { requirementId }))}
      >
        <RowContent title={requirementCode} hasChevron={requirement !== undefined}>
          <AppText>{finding.requirementText}</AppText>
        </RowContent>
      </Card>
      {task ? (
        <>
          <SectionHeader title="Corrective task" />
          <TaskRow task={task} isFirst isLast showsRequirement={false} />
          <TextSection
            title="Root cause"
            text={task.rootCause}
            emptyMessage="The assignee gives it when they submit the task."
          />
        </>
      ) : (
        <TextSection title="Corrective task" emptyMessage={formatMissingTask(audit, finding)} />
      )}
    </ScrollContent>
  );
}
