import { useController } from "react-hook-form";
import { View } from "react-native";
import { MEETING_TYPE_LABELS } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectAuditMeetings } from "../../store/selectors/audits";
import { selectActiveMembers } from "../../store/selectors/organisations";
import { selectMembersById } from "../../store/selectors/records";
import { styles } from "../../styles/components/audits/AttendeesField.styles";
import Button from "../Button";
import PickerField from "../forms/PickerField";
import { createMemberOption } from "../members/memberOption";

/**
 * The picker for the field "attendeeIds" of the form of `meeting`. While it is empty, a link copies
 * the active attendees of the audit's last other meeting that has any.
 */
export default function AttendeesField({ control, meeting }) {
  const { field } = useController({ control, name: "attendeeIds" });
  const activeMembers = useSessionState(selectActiveMembers);
  const membersById = useSessionState(selectMembersById);
  const isActive = (userId) => membersById.get(userId)?.status === "active";
  const sourceMeeting = useSessionState((state) =>
    selectAuditMeetings(state, meeting.auditId),
  ).findLast(({ id, attendeeIds }) => id !== meeting.id && attendeeIds.some(isActive));
  const formerAttendees = meeting.attendeeIds
    .map((id) => membersById.get(id))
    .filter((member) => member?.status === "removed");

  return (
    <View>
      <PickerField
        control={control}
        name="attendeeIds"
        label="Attendees"
        hint="Attendees can read the agenda and the minutes."
        options={[...activeMembers, ...formerAttendees].map(createMemberOption)}
        isMultiple
        searchPlaceholder="Find a person"
      />
      {sourceMeeting && field.value.length === 0 && (
        <Button
          variant="link"
          label={`Same as the ${MEETING_TYPE_LABELS[sourceMeeting.type].toLowerCase()} meeting`}
          onPress={() => field.onChange(sourceMeeting.attendeeIds.filter(isActive))}
          style={styles.copyButton}
        />
      )}
    </View>
  );
}
