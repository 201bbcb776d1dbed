import { useShallow } from "zustand/react/shallow";
import { useSessionState } from "../../store/hooks";
import { selectRequirementFindings } from "../../store/selectors/audits";
import { selectCan } from "../../store/selectors/organisations";
import {
  selectRequirementEvidence,
  selectRequirementTasks,
} from "../../store/selectors/requirements";
import { styles } from "../../styles/components/standards/RequirementContent.styles";
import AppText from "../AppText";
import FindingRow from "../audits/FindingRow";
import Card from "../Card";
import List from "../List";
import { createCardItems } from "../listItems";
import SectionHeader from "../SectionHeader";
import EvidenceRow from "../tasks/EvidenceRow";
import TaskRow from "../tasks/TaskRow";
import RequirementSummary from "./RequirementSummary";

/** Returns a heading, then one item of `type` per record, or the `emptyMessage`. */
function createSectionItems({ title, type, records, emptyMessage }) {
  const heading = { id: title, type: "heading", title, count: records.length };
  if (records.length === 0) return [heading, { id: `${title}/empty`, type: "empty", emptyMessage }];
  return [heading, ...createCardItems(type, records)];
}

function renderItem({ item }) {
  const position = { isFirst: item.isFirst, isLast: item.isLast };
  switch (item.type) {
    case "heading":
      return (
        <SectionHeader
          title={item.title}
          detail={item.count > 0 && String(item.count)}
          style={styles.heading}
        />
      );
    case "task":
      return <TaskRow task={item.record} showsRequirement={false} {...position} />;
    case "finding":
      return <FindingRow finding={item.record} showsAudit {...position} />;
    case "evidence":
      return <EvidenceRow evidence={item.record} {...position} />;
    default:
      return (
        <Card>
          <AppText variant="secondary">{item.emptyMessage}</AppText>
        </Card>
      );
  }
}

/** A requirement's summary, findings and linked tasks, and the evidence that the user may read. */
export default function RequirementContent({ requirement }) {
  const tasks = useSessionState((state) => selectRequirementTasks(state, requirement.id));
  const evidence = useSessionState(
    useShallow((state) => selectRequirementEvidence(state, requirement.id)),
  );
  const findings = useSessionState((state) => selectRequirementFindings(state, requirement.id));
  const canAddTask = useSessionState((state) => selectCan(state, "edit_tasks"));
  const canReadAll = useSessionState((state) => selectCan(state, "read_any_task_detail"));

  const taskSection = {
    title: "Tasks",
    type: "task",
    records: tasks,
    emptyMessage: canAddTask
      ? "Add a task to ask someone for the evidence."
      : "An Owner or a Consultant adds the tasks.",
  };
  const evidenceSection = {
    title: canReadAll ? "Evidence" : "Evidence on your tasks",
    type: "evidence",
    records: evidence,
    emptyMessage: canReadAll
      ? "No files yet. They appear here as they're added to the tasks."
      : "No files. You see only the evidence on your own tasks.",
  };
  const sections = [
    findings.length > 0 && { title: "Findings", type: "finding", records: findings },
    (requirement.applicable || tasks.length > 0) && taskSection,
    tasks.length > 0 && evidenceSection,
  ].filter(Boolean);
  return (
    <List
      data={sections.flatMap(createSectionItems)}
      renderItem={renderItem}
      ListHeaderComponent={<RequirementSummary requirement={requirement} />}
    />
  );
}
