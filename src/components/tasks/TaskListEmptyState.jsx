import { useNavigation } from "@react-navigation/native";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectTasksById } from "../../store/selectors/records";
import EmptyState from "../EmptyState";
import NoMatchState from "../NoMatchState";

const NO_MATCH_MESSAGES = {
  overdue: "Nothing is overdue.",
  rejected: "No task has been rejected.",
  submitted: "No task is awaiting review.",
  accepted: "No task has been accepted yet.",
  unassigned: "Every task has someone to do it.",
};

/** What the Tasks tab shows when no task matches `search`, from useTaskSearch. */
export default function TaskListEmptyState({ search }) {
  const { view, filter, criteria, setQuery } = search;
  const navigation = useNavigation();
  const hasTasks = useSessionState((state) => selectTasksById(state).size > 0);
  const canEditTasks = useSessionState((state) => selectCan(state, "edit_tasks"));
  const canReview = useSessionState((state) => selectCan(state, "review_tasks"));

  if (!hasTasks) {
    return (
      <EmptyState
        icon="checkbox-marked-circle-plus-outline"
        title="No tasks yet"
        message={
          canEditTasks
            ? "Tap New task to ask someone for the evidence that a requirement needs."
            : "Tasks appear here once an Owner or Consultant assigns them."
        }
      />
    );
  }
  if (Object.values(criteria).some(Boolean)) {
    const clearSearch = () => {
      setQuery("");
      navigation.setParams({ assigneeId: undefined, standardId: undefined });
    };
    return <NoMatchState title="No tasks match" onClear={clearSearch} />;
  }
  if (filter in NO_MATCH_MESSAGES) {
    return <EmptyState icon="filter-outline" tone="neutral" message={NO_MATCH_MESSAGES[filter]} />;
  }

  const showAllAction = canReview && {
    label: "See all tasks",
    variant: "secondary",
    onPress: () => navigation.setParams({ view: "all", filter: undefined }),
  };
  return (
    <EmptyState
      icon="check-all"
      tone="success"
      title={view === "review" ? "Nothing to review" : "Nothing to do"}
      message={
        view === "review"
          ? "Tasks appear here when someone else submits their evidence."
          : "New and rejected tasks appear here."
      }
      action={showAllAction}
    />
  );
}
