import { minutesInHour } from "date-fns/constants";
import EmptyState from "../../components/EmptyState";
import Header from "../../components/Header";
import HeaderSummary from "../../components/HeaderSummary";
import OrganisationGate from "../../components/OrganisationGate";
import Screen from "../../components/Screen";
import StatTile from "../../components/StatTile";
import StatTileRow from "../../components/StatTileRow";
import HistoryChips from "../../components/training/HistoryChips";
import SessionList from "../../components/training/SessionList";
import { ROLE_LABELS } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectMembersById } from "../../store/selectors/records";
import { selectTrainingHistory } from "../../store/selectors/training";

/** The sessions that the person `userId` was invited to or marked at. */
export default function TrainingHistory({ route }) {
  const { userId } = route.params;
  const member = useSessionState((state) => selectMembersById(state).get(userId));
  const { sessions, attendedCount, missedCount, attendedMinutes } = useSessionState((state) =>
    selectTrainingHistory(state, userId),
  );

  const header = (
    <Header title="Training history">
      {member && (
        <HeaderSummary
          title={member.displayName}
          subtitle={member.status === "removed" ? "No longer a member" : ROLE_LABELS[member.role]}
        />
      )}
    </Header>
  );
  const hourCount = Number((attendedMinutes / minutesInHour).toFixed(1));
  const totals = (
    <StatTileRow>
      <StatTile value={attendedCount} label="Attended" />
      <StatTile value={hourCount} label={hourCount === 1 ? "Hour" : "Hours"} />
      <StatTile value={missedCount} label="Missed" tone={missedCount > 0 ? "warning" : undefined} />
    </StatTileRow>
  );
  return (
    <Screen header={header}>
      <OrganisationGate>
        <SessionList
          sessions={sessions}
          renderChips={(session, nowMs) => (
            <HistoryChips session={session} userId={userId} nowMs={nowMs} />
          )}
          ListHeaderComponent={sessions.length > 0 ? totals : null}
          ListEmptyComponent={
            <EmptyState
              icon="certificate-outline"
              title="No training on record"
              message="Invitations and attended sessions appear here."
            />
          }
        />
      </OrganisationGate>
    </Screen>
  );
}
