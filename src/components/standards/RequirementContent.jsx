import { useState } from "react";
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
import { createSectionItems } from "../listItems";
import SectionHeader from "../SectionHeader";
import EvidenceRow from "../tasks/EvidenceRow";
import TaskRow from "../tasks/TaskRow";
import { createEvidenceItems, createTaskItems } from "./requirementItems";
import RequirementSummary from "./RequirementSummary";
import ShowAllRow from "./ShowAllRow";

/** A requirement's summary, findings and linked tasks, and the evidence that the user may read. */
export default function RequirementContent({ requirement }) {
  const tasks = useSessionState((state) => selectRequirementTasks(state, requirement.id));
  const evidence = useSessionState(
    useShallow((state) => selectRequirementEvidence(state, requirement.id)),
  );
  const findings = useSessionState((state) => selectRequirementFindings(state, requirement.id));
  const canAddTask = useSessionState((state) => selectCan(state, "edit_tasks"));
  const canReadAll = useSessionState((state) => selectCan(state, "read_any_task_detail"));
  const [isExpanded, setIsExpanded] = useState(false);
  const hasTasks = tasks.length > 0;
  const items = [
    ...createSectionItems("finding", "Findings", findings),
    ...(hasTasks || requirement.applicable
      ? createTaskItems(tasks, { isExpanded, canAddTask })
      : []),
    ...(hasTasks ? createEvidenceItems(evidence, tasks, { canReadAll }) : []),
  ];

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
      case "showAll":
        return <ShowAllRow count={item.count} onPress={() => setIsExpanded(true)} />;
      case "acceptedEvidence":
      case "unacceptedEvidence":
        return <EvidenceRow evidence={item.record} {...position} />;
      default:
        return (
          <Card>
            <AppText variant="secondary">{item.message}</AppText>
          </Card>
        );
    }
  }

  return (
    <List
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={<RequirementSummary requirement={requirement} />}
    />
  );
}
