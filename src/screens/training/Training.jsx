import EmptyState from "../../components/EmptyState";
import FloatingButton from "../../components/FloatingButton";
import OrganisationGate from "../../components/OrganisationGate";
import OrganisationHeader from "../../components/OrganisationHeader";
import Screen from "../../components/Screen";
import OwnHistoryCard from "../../components/training/OwnHistoryCard";
import SessionChips from "../../components/training/SessionChips";
import SessionList from "../../components/training/SessionList";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectTrainingSessions } from "../../store/selectors/training";

const renderChips = (session, nowMs) => <SessionChips session={session} nowMs={nowMs} />;

export default function Training({ navigation }) {
  const sessions = useSessionState(selectTrainingSessions);
  const canEdit = useSessionState((state) => selectCan(state, "edit_training"));
  const hasSessions = sessions.length > 0;
  const createAction = { label: "New session", onPress: () => navigation.navigate("TrainingForm") };

  const emptyState = (
    <EmptyState
      icon="school-outline"
      title="No training yet"
      message={
        canEdit
          ? "Schedule a session, then record who came and what they learned."
          : "Sessions appear here once an Owner or a Consultant schedules them."
      }
      action={canEdit ? { ...createAction, icon: "plus" } : undefined}
    />
  );
  return (
    <Screen header={<OrganisationHeader />}>
      <OrganisationGate>
        <SessionList
          sessions={sessions}
          renderChips={renderChips}
          hasFloatingButton={canEdit}
          ListHeaderComponent={hasSessions ? <OwnHistoryCard /> : null}
          ListEmptyComponent={emptyState}
        />
        {canEdit && hasSessions && <FloatingButton {...createAction} />}
      </OrganisationGate>
    </Screen>
  );
}
