import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { MEETING_TYPES } from "../../domain/audits";
import { formatCount, formatInstant } from "../../lib/format";
import { MEETING_TYPE_LABELS } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectAuditMeetings } from "../../store/selectors/audits";
import { selectToday } from "../../store/selectors/records";
import AppText from "../AppText";
import Card from "../Card";
import CardRow from "../CardRow";
import RowContent from "../RowContent";
import StepMarker from "../StepMarker";
import WaitingMark from "../WaitingMark";
import MeetingStatusChip from "./MeetingStatusChip";
import { useCanRecord } from "./useCanRecord";

function formatSchedule({ scheduledAt, attendeeIds, done }, today) {
  const unscheduledText = done ? "No date recorded" : "Not scheduled";
  const time = scheduledAt ? formatInstant(scheduledAt, today) : unscheduledText;
  const attendees = formatCount(attendeeIds.length, "attendee").replace(" ", "\u00a0");
  return attendeeIds.length > 0 ? `${time} · ${attendees}` : time;
}

/** The meetings of the audit `auditId` that the user may read. */
export default function MeetingList({ auditId }) {
  const navigation = useNavigation();
  const today = useSessionState(selectToday);
  const meetings = useSessionState((state) => selectAuditMeetings(state, auditId));
  const canRecord = useCanRecord(auditId);
  const routeName = canRecord ? "MeetingForm" : "MeetingDetail";
  const nextMeeting = canRecord && meetings[meetings.findLastIndex(({ done }) => done) + 1];

  if (meetings.length === 0) {
    return (
      <Card>
        <AppText variant="secondary">A meeting appears here once you are an attendee.</AppText>
      </Card>
    );
  }
  return (
    <View>
      {meetings.map((meeting, index) => (
        <CardRow
          key={meeting.id}
          isFirst={index === 0}
          isLast={index === meetings.length - 1}
          onPress={() => navigation.navigate(routeName, { meetingId: meeting.id })}
        >
          <RowContent
            leading={
              <View aria-hidden>
                <StepMarker
                  stepNumber={MEETING_TYPES.indexOf(meeting.type) + 1}
                  isDone={meeting.done}
                  isCurrent={meeting === nextMeeting}
                />
              </View>
            }
            title={MEETING_TYPE_LABELS[meeting.type]}
            subtitle={formatSchedule(meeting, today)}
            trailing={
              <>
                <WaitingMark recordId={meeting.id} />
                <MeetingStatusChip meeting={meeting} />
              </>
            }
          />
        </CardRow>
      ))}
    </View>
  );
}
