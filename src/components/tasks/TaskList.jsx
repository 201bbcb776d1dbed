import { useCallback } from "react";
import { canReviewTask } from "../../domain/tasks";
import { useSessionState } from "../../store/hooks";
import { selectActor } from "../../store/selectors/organisations";
import { selectTaskListItems } from "../../store/selectors/taskLists";
import List from "../List";
import TaskGroupHeading from "./TaskGroupHeading";
import TaskListEmptyState from "./TaskListEmptyState";
import TaskRow from "./TaskRow";

const isTask = (item) => item !== undefined && !item.group;
const getItemType = (item) => (isTask(item) ? "task" : "heading");

/** The matches of `search`, from useTaskSearch, grouped by due date. */
export default function TaskList({ search, selection, hasFloatingButton }) {
  const { view, filter, criteria, tasksByFilter } = search;
  const items = useSessionState((state) => selectTaskListItems(state, tasksByFilter[filter]));
  const actor = useSessionState(selectActor);
  const isReviewList = view === "review" || filter === "submitted";

  const renderItem = useCallback(
    ({ item, index }) =>
      isTask(item) ? (
        <TaskRow
          task={item}
          isFirst={!isTask(items[index - 1])}
          isLast={!isTask(items[index + 1])}
          showsAssignee={view !== "mine"}
          reviewScope={isReviewList && canReviewTask(actor, item) ? "organisation" : undefined}
          isSelected={selection.selectedIds?.has(item.id)}
          onSelect={selection.isAllowed ? selection.setSelected : undefined}
        />
      ) : (
        <TaskGroupHeading group={item.group} isFirst={index === 0} />
      ),
    [items, view, selection, isReviewList, actor],
  );

  return (
    <List
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      hasFloatingButton={hasFloatingButton}
      scrollResetKey={JSON.stringify([view, filter, criteria])}
      ListEmptyComponent={<TaskListEmptyState search={search} />}
    />
  );
}
