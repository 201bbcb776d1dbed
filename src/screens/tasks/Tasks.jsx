import { useEffect, useMemo } from "react";
import FloatingButton from "../../components/FloatingButton";
import { useSelection } from "../../components/hooks/useSelection";
import OrganisationGate from "../../components/OrganisationGate";
import OrganisationHeader from "../../components/OrganisationHeader";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import SegmentedControl from "../../components/SegmentedControl";
import SelectionHeader from "../../components/SelectionHeader";
import TaskFilters from "../../components/tasks/TaskFilters";
import TaskList from "../../components/tasks/TaskList";
import TaskSelectionBar from "../../components/tasks/TaskSelectionBar";
import { TASK_VIEWS, getAllowedViews } from "../../components/tasks/taskViews";
import { useTaskSearch } from "../../components/tasks/useTaskSearch";
import { hasPermission } from "../../domain/permissions";
import { useSessionState } from "../../store/hooks";
import { selectRole } from "../../store/selectors/organisations";
import { selectTasksById } from "../../store/selectors/records";
import { selectTasksToReview } from "../../store/selectors/tasks";
import { styles } from "../../styles/screens/tasks/Tasks.styles";

/**
 * The route's `view`, `filter`, `assigneeId` and `standardId` are the screen's state, so other
 * screens can link to a list.
 */
export default function Tasks({ navigation, route }) {
  const role = useSessionState(selectRole);
  const reviewCount = useSessionState((state) => selectTasksToReview(state).length);
  const tasksById = useSessionState(selectTasksById);
  const search = useTaskSearch(route.params);
  const { view, filter, tasksByFilter } = search;
  const isMember = role === "member";
  const canEditTasks = hasPermission(role, "edit_tasks");
  const selection = useSelection(canEditTasks);
  const selectedTasks = useMemo(
    () => Array.from(selection.selectedIds ?? [], (id) => tasksById.get(id)).filter(Boolean),
    [selection, tasksById],
  );
  const showView = (nextView) => navigation.setParams({ view: nextView, filter: undefined });
  const hasTasks = tasksById.size > 0;
  const hasFilters = view === "review" ? reviewCount > 0 : hasTasks;

  // The default view depends on the tasks, so it is stored to stop a later change switching it.
  const hasViewParam = route.params?.view !== undefined;
  useEffect(() => {
    if (hasTasks && !hasViewParam) navigation.setParams({ view });
  }, [hasTasks, hasViewParam, navigation, view]);

  // A Member reaches everyone's tasks only from the dashboard; their tab always means their own.
  useEffect(() => {
    if (!isMember) return undefined;
    return navigation.addListener("tabPress", () => navigation.setParams({ view: "mine" }));
  }, [isMember, navigation]);

  const viewOptions = getAllowedViews(role).map((value) => {
    const { label } = TASK_VIEWS[value];
    const hasCount = value === "review" && reviewCount > 0;
    return { value, label: hasCount ? `${label} · ${reviewCount}` : label };
  });
  const viewControl = !isMember && (
    <SegmentedControl options={viewOptions} value={view} onChange={showView} />
  );
  const header = selection.isActive ? (
    <SelectionHeader
      selection={selection}
      selectedCount={selectedTasks.length}
      matchingIds={tasksByFilter[filter].map(({ id }) => id)}
    >
      {viewControl}
    </SelectionHeader>
  ) : (
    <OrganisationHeader>{viewControl}</OrganisationHeader>
  );
  const footer = selection.isActive && (
    <TaskSelectionBar tasks={selectedTasks} onDone={selection.stop} />
  );
  const hasFloatingButton = canEditTasks && !selection.isActive;

  return (
    <Screen header={header} footer={footer}>
      <OrganisationGate>
        {isMember && view === "all" && (
          <SectionHeader
            title="Everyone's tasks"
            action={{ label: "Show only mine", onPress: () => showView("mine") }}
            style={styles.heading}
          />
        )}
        {hasFilters && <TaskFilters search={search} selection={selection} />}
        <TaskList search={search} selection={selection} hasFloatingButton={hasFloatingButton} />
        {hasFloatingButton && (
          <FloatingButton label="New task" onPress={() => navigation.navigate("TaskForm")} />
        )}
      </OrganisationGate>
    </Screen>
  );
}
