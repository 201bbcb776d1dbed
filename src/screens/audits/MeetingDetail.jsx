import MeetingActionBar from "../../components/audits/MeetingActionBar";
import MeetingContent from "../../components/audits/MeetingContent";
import Header from "../../components/Header";
import HeaderSummary from "../../components/HeaderSummary";
import RecordGate from "../../components/standards/RecordGate";
import Screen from "../../components/Screen";
import { MEETING_TYPE_LABELS } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectAuditsById } from "../../store/selectors/audits";

const TITLE = "Meeting";

export default function MeetingDetail({ route }) {
  const auditsById = useSessionState(selectAuditsById);
  return (
    <RecordGate title={TITLE} collection="auditMeetings" recordId={route.params.meetingId}>
      {(meeting) => (
        <Screen
          header={
            <Header title={TITLE}>
              <HeaderSummary
                title={`${MEETING_TYPE_LABELS[meeting.type]} meeting`}
                subtitle={auditsById.get(meeting.auditId).title}
              />
            </Header>
          }
          footer={<MeetingActionBar meeting={meeting} />}
        >
          <MeetingContent meeting={meeting} />
        </Screen>
      )}
    </RecordGate>
  );
}
