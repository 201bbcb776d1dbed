import { useMemo } from "react";
import ActivityListFooter from "../../components/activity/ActivityListFooter";
import EntryRow from "../../components/activity/EntryRow";
import { createListItems } from "../../components/activity/listItems";
import { useActivityPages } from "../../components/activity/useActivityPages";
import EmptyState from "../../components/EmptyState";
import ErrorState from "../../components/ErrorState";
import Header from "../../components/Header";
import { useNowMs } from "../../components/hooks/useNowMs";
import List from "../../components/List";
import OrganisationGate from "../../components/OrganisationGate";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import Skeleton from "../../components/Skeleton";
import SyncRefreshControl from "../../components/SyncRefreshControl";
import TaskGroupHeading from "../../components/tasks/TaskGroupHeading";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";

const OFFLINE_STATE = {
  icon: "cloud-off-outline",
  tone: "warning",
  title: "The activity log needs a connection",
  message: "It isn't kept on this phone. It will load as soon as you're back online.",
};

const STATE_BY_ERROR_CODE = {
  network_error: OFFLINE_STATE,
  not_implemented: {
    icon: "history",
    title: "No activity log here",
    message: "This server doesn't keep an activity log.",
  },
  role_forbidden: {
    icon: "lock-outline",
    title: "Not available to your role",
    message: "Owners, Consultants and Auditors can read the activity log.",
  },
};

function renderItem({ item, index }) {
  if (item.type === "heading") return <TaskGroupHeading title={item.title} isFirst={index === 0} />;
  return <EntryRow entry={item.entry} isFirst={item.isFirst} isLast={item.isLast} />;
}

export default function ActivityLog() {
  const canRead = useSessionState((state) => selectCan(state, "read_reports"));
  const { entries, hasMore, error, loadNextPage, reloadPages } = useActivityPages();
  const nowMs = useNowMs();
  const items = useMemo(() => createListItems(entries ?? [], nowMs), [entries, nowMs]);

  function renderPlaceholder() {
    const state = STATE_BY_ERROR_CODE[canRead ? error?.code : "role_forbidden"];
    const retryAction = { label: "Retry", icon: "refresh", onPress: loadNextPage };
    if (state) return <EmptyState {...state} action={state === OFFLINE_STATE && retryAction} />;
    if (error) return <ErrorState error={error} onRetry={loadNextPage} />;
    if (!entries) return <Skeleton />;
    return (
      <EmptyState
        icon="history"
        title="No activity yet"
        message="Changes to standards, tasks, audits, training and members appear here."
      />
    );
  }

  return (
    <Screen header={<Header title="Activity log" />}>
      {canRead && items.length > 0 ? (
        <OrganisationGate>
          <List
            data={items}
            renderItem={renderItem}
            refreshControl={<SyncRefreshControl onRefresh={reloadPages} />}
            onEndReached={error ? undefined : loadNextPage}
            onEndReachedThreshold={1}
            ListFooterComponent={
              <ActivityListFooter hasMore={hasMore} error={error} onRetry={loadNextPage} />
            }
          />
        </OrganisationGate>
      ) : (
        <ScrollContent>{renderPlaceholder()}</ScrollContent>
      )}
    </Screen>
  );
}
