import { EMPTY_ARRAY } from "../../lib/arrays";
import { useActions, useSessionState } from "../../store/hooks";
import { selectActiveMembers } from "../../store/selectors/organisations";
import { selectPresenceByUserId } from "../../store/selectors/training";
import Button from "../Button";
import Dialog from "../Dialog";
import PickerList from "../forms/PickerList";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { createMemberOption } from "../members/memberOption";

/** Marks present a member who is not on the attendance list of `session`. */
export default function AddParticipantDialog({ session, onDismiss }) {
  const members = useSessionState(selectActiveMembers);
  const presenceByUserId = useSessionState((state) => selectPresenceByUserId(state, session.id));
  const { markAttendance } = useActions();
  const [addParticipant] = useAsyncAction(async (userId) => {
    await markAttendance(session.id, userId, true);
    onDismiss();
  });
  const unlistedMembers = members.filter(({ userId }) => !presenceByUserId.has(userId));
  return (
    <Dialog
      title="Who else came?"
      isFullHeight
      onDismiss={onDismiss}
      footer={<Button variant="secondary" label="Cancel" onPress={onDismiss} />}
    >
      <PickerList
        options={unlistedMembers.map(createMemberOption)}
        selectedValues={EMPTY_ARRAY}
        searchPlaceholder="Find a person"
        emptyMessage="Every member is already on the list."
        onPressOption={addParticipant}
      />
    </Dialog>
  );
}
