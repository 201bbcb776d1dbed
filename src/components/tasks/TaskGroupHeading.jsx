import { styles } from "../../styles/components/tasks/TaskGroupHeading.styles";
import { colors } from "../../styles/theme";
import SectionHeader from "../SectionHeader";

const GROUP_LABELS = {
  overdue: "Overdue",
  today: "Today",
  week: "This week",
  later: "Later",
  accepted: "Accepted",
};

/** The heading of a due `group` in a task list, or of another group with its own `title`. */
export default function TaskGroupHeading({ group, title = GROUP_LABELS[group], isFirst }) {
  return (
    <SectionHeader
      isCompact
      title={title}
      color={group === "overdue" ? colors.dangerText : undefined}
      style={[styles.heading, isFirst && styles.firstHeading]}
    />
  );
}
