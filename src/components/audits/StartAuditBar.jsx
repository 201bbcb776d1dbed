import { useNavigation } from "@react-navigation/native";
import { useSessionState } from "../../store/hooks";
import { selectAuditMeetings } from "../../store/selectors/audits";
import BottomBar from "../BottomBar";
import Button from "../Button";

/** The next step of a planned `audit`: it opens the form of the pre-audit meeting. */
export default function StartAuditBar({ audit }) {
  const navigation = useNavigation();
  const meeting = useSessionState((state) =>
    selectAuditMeetings(state, audit.id).find(({ type }) => type === "pre_audit"),
  );
  // After a promotion, the meetings arrive later than the new role.
  if (!meeting) return null;
  return (
    <BottomBar hint="A pre-audit or opening meeting starts the audit.">
      <Button
        label={meeting.scheduledAt ? "Record first meeting" : "Schedule first meeting"}
        onPress={() => navigation.navigate("MeetingForm", { meetingId: meeting.id })}
      />
    </BottomBar>
  );
}
