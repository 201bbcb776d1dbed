import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";
import { isClosed } from "../../domain/audits";
import { isOverdue } from "../../domain/tasks";
import { formatDueDate } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectAuditsById } from "../../store/selectors/audits";
import { selectTasksById, selectToday } from "../../store/selectors/records";
import { styles } from "../../styles/components/audits/FindingRow.styles";
import { mixins } from "../../styles/theme";
import AppText from "../AppText";
import Button from "../Button";
import CardRow from "../CardRow";
import ChipRow from "../ChipRow";
import TaskAttribute from "../tasks/TaskAttribute";
import WaitingMark from "../WaitingMark";
import SeverityChip from "./SeverityChip";
import { useCanRecord } from "./useCanRecord";

/** Returns the TaskAttribute props for the state of a finding of `audit` with this corrective `task`. */
function getStateAttribute(audit, task, today) {
  if (!task) return { text: audit && isClosed(audit) ? "No corrective task" : "Open" };
  if (task.status === "accepted") return { text: "Resolved", tone: "success", icon: "check" };
  if (task.status === "submitted") return { text: "Open · task in review" };
  if (task.status === "rejected") return { text: "Open · task rejected", tone: "danger" };
  const dueText = formatDueDate(task.dueDate, today).replace("Due", "due");
  return { text: `Open · ${dueText}`, tone: isOverdue(task, today) ? "danger" : undefined };
}

/**
 * A `finding` as a CardRow that opens it; `isFirst` and `isLast` are its position in the card.
 * `showsAudit` names its audit instead of its requirement.
 */
export default function FindingRow({ finding, isFirst, isLast, showsAudit = false }) {
  const { id: findingId, auditId, number, severity, requirementCode, description } = finding;
  const navigation = useNavigation();
  const today = useSessionState(selectToday);
  const task = useSessionState((state) => selectTasksById(state).get(finding.correctiveTaskId));
  const audit = useSessionState((state) => selectAuditsById(state).get(auditId));
  const canCreateTask = useCanRecord(auditId) && !task && severity !== "observation";
  const name = [number && `#${number}`, showsAudit ? audit?.title : requirementCode].filter(
    Boolean,
  );

  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate("FindingDetail", { findingId })}
        style={({ pressed }) => [styles.summary, pressed && mixins.pressed]}
      >
        <ChipRow>
          <SeverityChip severity={severity} />
          <View style={styles.name}>
            <AppText variant="label">{name.join(" · ")}</AppText>
          </View>
          <WaitingMark recordId={findingId} />
          <TaskAttribute {...getStateAttribute(audit, task, today)} />
        </ChipRow>
        <AppText numberOfLines={4}>{description}</AppText>
      </Pressable>
      {canCreateTask && (
        <Button
          variant="secondary"
          label="Create corrective task"
          onPress={() => navigation.navigate("TaskForm", { findingId })}
        />
      )}
    </CardRow>
  );
}
