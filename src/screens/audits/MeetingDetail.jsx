import MeetingActionBar from "../../components/audits/MeetingActionBar";
import MeetingContent from "../../components/audits/MeetingContent";
import EmptyState from "../../components/EmptyState";
import Header from "../../components/Header";
import HeaderSummary from "../../components/HeaderSummary";
import OrganisationGate from "../../components/OrganisationGate";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import { MEETING_TYPE_LABELS } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectAuditsById, selectMeetingsById } from "../../store/selectors/audits";

export default function MeetingDetail({ navigation, route }) {
  const meeting = useSessionState((state) => selectMeetingsById(state).get(route.params.meetingId));
  const audit = useSessionState((state) => selectAuditsById(state).get(meeting?.auditId));

  const header = (
    <Header title="Meeting">
      {meeting && (
        <HeaderSummary
          title={`${MEETING_TYPE_LABELS[meeting.type]} meeting`}
          subtitle={audit.title}
        />
      )}
    </Header>
  );
  // A device cannot tell a deleted meeting from one that its user may no longer read.
  const missingState = (
    <ScrollContent>
      <EmptyState
        icon="calendar-remove-outline"
        tone="neutral"
        title="This meeting isn't available"
        message="Its audit was deleted, or you're no longer an attendee."
        action={{ label: "Go back", variant: "secondary", onPress: () => navigation.goBack() }}
      />
    </ScrollContent>
  );
  return (
    <Screen header={header} footer={meeting && <MeetingActionBar meeting={meeting} />}>
      <OrganisationGate>
        {meeting ? <MeetingContent meeting={meeting} /> : missingState}
      </OrganisationGate>
    </Screen>
  );
}
