import { useCallback } from "react";
import { useSessionState } from "../../store/hooks";
import { selectTaskListItems } from "../../store/selectors/taskLists";
import { styles } from "../../styles/components/tasks/TaskList.styles";
import { colors } from "../../styles/theme";
import List from "../List";
import SectionHeader from "../SectionHeader";
import TaskListEmptyState from "./TaskListEmptyState";
import TaskRow from "./TaskRow";

const GROUP_LABELS = {
  overdue: "Overdue",
  today: "Today",
  week: "This week",
  later: "Later",
  accepted: "Accepted",
};

const getItemType = (item) => (item.task ? "task" : "heading");

/** The tasks of `view` that match `filter`, grouped by due date. */
export default function TaskList({ view, filter, hasFloatingButton }) {
  const items = useSessionState((state) => selectTaskListItems(state, view, filter));

  const renderItem = useCallback(
    ({ item: { group, task, isFirst, isLast }, index }) =>
      task ? (
        <TaskRow task={task} isFirst={isFirst} isLast={isLast} showsAssignee={view !== "mine"} />
      ) : (
        <SectionHeader
          isCompact
          title={GROUP_LABELS[group]}
          color={group === "overdue" ? colors.dangerText : undefined}
          style={[styles.heading, index === 0 && styles.firstHeading]}
        />
      ),
    [view],
  );

  return (
    <List
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      hasFloatingButton={hasFloatingButton}
      ListEmptyComponent={<TaskListEmptyState view={view} filter={filter} />}
    />
  );
}
