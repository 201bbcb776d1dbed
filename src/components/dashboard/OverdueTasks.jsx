import { useNavigation } from "@react-navigation/native";
import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectOverdueTasks } from "../../store/selectors/tasks";
import { styles } from "../../styles/components/dashboard/OverdueTasks.styles";
import { colors } from "../../styles/theme";
import EmptyState from "../EmptyState";
import List from "../List";
import SectionHeader from "../SectionHeader";
import TaskRow from "../tasks/TaskRow";

/** The organisation's overdue tasks, the longest overdue first. */
export default function OverdueTasks() {
  const navigation = useNavigation();
  const tasks = useSessionState(selectOverdueTasks);
  const canEditTasks = useSessionState((state) => selectCan(state, "edit_tasks"));
  const editAction = {
    label: "Reschedule",
    accessibilityLabel: "Reschedule or reassign overdue tasks",
    onPress: () => navigation.navigate("Tasks", { view: "all", filter: "overdue" }),
  };
  return (
    <List
      data={tasks}
      renderItem={({ item, index }) => (
        <TaskRow task={item} isFirst={index === 0} isLast={index === tasks.length - 1} />
      )}
      ListHeaderComponent={
        tasks.length > 0 ? (
          <SectionHeader
            title={`${formatCount(tasks.length, "task")} overdue`}
            color={colors.dangerText}
            action={canEditTasks && editAction}
            isCompact
            style={styles.heading}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="calendar-check-outline"
          tone="success"
          title="Nothing is overdue"
          message="A task appears here if it isn't accepted by its due date."
        />
      }
    />
  );
}
