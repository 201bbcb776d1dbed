import AssignmentRow from "../../components/assignments/AssignmentRow";
import { getListRoutes } from "../../components/assignments/assignmentTargets";
import { useOpenAssignment } from "../../components/assignments/useOpenAssignment";
import EmptyState from "../../components/EmptyState";
import ErrorState from "../../components/ErrorState";
import Header from "../../components/Header";
import List from "../../components/List";
import { useListRefreshOnFocus } from "../../components/organisations/useListRefreshOnFocus";
import Screen from "../../components/Screen";
import SegmentedControl from "../../components/SegmentedControl";
import Skeleton from "../../components/Skeleton";
import TaskGroupHeading from "../../components/tasks/TaskGroupHeading";
import { EMPTY_ARRAY } from "../../lib/arrays";
import { useActions, useSessionState } from "../../store/hooks";
import {
  selectAllReviewItems,
  selectAllTaskItems,
  selectAssignmentCount,
} from "../../store/selectors/assignments";

const VIEW_BY_KIND = {
  tasks: {
    selectItems: selectAllTaskItems,
    emptyTitle: "Nothing to do",
    emptyMessage: "Tasks assigned to you in any of your organisations appear here.",
  },
  reviews: {
    selectItems: selectAllReviewItems,
    params: { reviewScope: "all" },
    emptyTitle: "Nothing to review",
    emptyMessage: "Evidence submitted in any organisation that you review for appears here.",
  },
};

const getItemType = (item) => (item.assignment ? "assignment" : "heading");
const formatLabel = (label, count) => (count > 0 ? `${label} · ${count}` : label);

/** The user's tasks or reviews, by the route's `kind`, in all of their organisations. */
export default function Assignments({ navigation, route }) {
  const { kind } = route.params;
  const { selectItems, params, emptyTitle, emptyMessage } = VIEW_BY_KIND[kind];
  const { refreshOrganisations } = useActions();
  const items = useSessionState(selectItems);
  const taskCount = useSessionState((state) => selectAssignmentCount(state, "tasks"));
  const reviewCount = useSessionState((state) => selectAssignmentCount(state, "reviews"));
  const isLoaded = useSessionState((state) => state.assignments.serverTime !== null);
  const error = useSessionState((state) => state.assignmentsError);
  const openAssignment = useOpenAssignment();
  useListRefreshOnFocus();

  function renderItem({ item, index }) {
    const { assignment, group, title, isFirst, isLast } = item;
    if (!assignment) return <TaskGroupHeading group={group} title={title} isFirst={index === 0} />;
    return (
      <AssignmentRow
        assignment={assignment}
        isFirst={isFirst}
        isLast={isLast}
        onPress={() => openAssignment(assignment, { params, parentRoutes: getListRoutes(kind) })}
      />
    );
  }

  function renderEmptyList() {
    if (isLoaded) {
      return (
        <EmptyState icon="check-all" tone="success" title={emptyTitle} message={emptyMessage} />
      );
    }
    if (!error) return <Skeleton />;
    return (
      <ErrorState title="Your work didn't load" error={error} onRetry={refreshOrganisations} />
    );
  }

  const header = (
    <Header title="All my work">
      <SegmentedControl
        options={[
          { value: "tasks", label: formatLabel("My tasks", taskCount) },
          { value: "reviews", label: formatLabel("To review", reviewCount) },
        ]}
        value={kind}
        onChange={(nextKind) => navigation.setParams({ kind: nextKind })}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      <List
        key={kind}
        data={isLoaded ? items : EMPTY_ARRAY}
        renderItem={renderItem}
        getItemType={getItemType}
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}
