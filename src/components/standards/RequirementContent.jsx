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
import SectionHeader from "../SectionHeader";
import EvidenceRow from "../tasks/EvidenceRow";
import TaskRow from "../tasks/TaskRow";
import RequirementSummary from "./RequirementSummary";

/** Returns a heading, then one item of `type` per record, or the `emptyMessage`. */
function getSectionItems({ title, type, records, emptyMessage }) {
  const heading = { id: title, type: "heading", title, count: records.length };
  if (records.length === 0) return [heading, { id: `${title}/empty`, type: "empty", emptyMessage }];
  const rows = records.map((record, index) => ({
    id: record.id,
    type,
    record,
    position: { isFirst: index === 0, isLast: index === records.length - 1 },
  }));
  return [heading, ...rows];
}

function renderItem({ item }) {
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
      return <TaskRow task={item.record} showsRequirement={false} {...item.position} />;
    case "finding":
      return <FindingRow finding={item.record} showsAudit {...item.position} />;
    case "evidence":
      return <EvidenceRow evidence={item.record} {...item.position} />;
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
    taskSection,
    tasks.length > 0 && evidenceSection,
  ].filter(Boolean);
  return (
    <List
      data={sections.flatMap(getSectionItems)}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      ListHeaderComponent={<RequirementSummary requirement={requirement} />}
    />
  );
}
