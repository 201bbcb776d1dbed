import { useEffect } from "react";
import { View } from "react-native";
import FloatingButton from "../../components/FloatingButton";
import OrganisationGate from "../../components/OrganisationGate";
import OrganisationHeader from "../../components/OrganisationHeader";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import SegmentedControl from "../../components/SegmentedControl";
import TaskFilters from "../../components/tasks/TaskFilters";
import TaskList from "../../components/tasks/TaskList";
import { TASK_VIEWS, getAllowedViews, resolveListParams } from "../../components/tasks/taskViews";
import { hasPermission } from "../../domain/permissions";
import { useSessionState } from "../../store/hooks";
import { selectRole } from "../../store/selectors/organisations";
import { selectTasksById } from "../../store/selectors/records";
import { selectTasksToReview } from "../../store/selectors/tasks";
import { styles } from "../../styles/screens/tasks/Tasks.styles";

/** The route's `view` and `filter` are the screen's state, so other screens can link to a list. */
export default function Tasks({ navigation, route }) {
  const role = useSessionState(selectRole);
  const reviewCount = useSessionState((state) => selectTasksToReview(state).length);
  const hasTasks = useSessionState((state) => selectTasksById(state).size > 0);
  const { view, filter } = resolveListParams(role, route.params);
  const isMember = role === "member";
  const canEditTasks = hasPermission(role, "edit_tasks");
  const showView = (nextView) => navigation.setParams({ view: nextView, filter: undefined });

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
  const header = (
    <OrganisationHeader>
      {!isMember && <SegmentedControl options={viewOptions} value={view} onChange={showView} />}
    </OrganisationHeader>
  );

  return (
    <Screen header={header}>
      <OrganisationGate>
        {hasTasks && view !== "review" && (
          <View style={styles.filters}>
            {isMember && view === "all" && (
              <SectionHeader
                title="Everyone's tasks"
                action={{ label: "Show only mine", onPress: () => showView("mine") }}
              />
            )}
            <TaskFilters
              view={view}
              filter={filter}
              onChange={(nextFilter) => navigation.setParams({ filter: nextFilter })}
            />
          </View>
        )}
        {/* A new key starts each list at its top. */}
        <TaskList
          key={`${view}/${filter}`}
          view={view}
          filter={filter}
          hasFloatingButton={canEditTasks}
        />
        {canEditTasks && (
          <FloatingButton label="New task" onPress={() => navigation.navigate("TaskForm")} />
        )}
      </OrganisationGate>
    </Screen>
  );
}
