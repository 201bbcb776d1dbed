import { useController } from "react-hook-form";
import { View } from "react-native";
import { MAX_PARTICIPANT_COUNT } from "../../domain/limits";
import { useSessionState } from "../../store/hooks";
import { selectActiveMembers } from "../../store/selectors/organisations";
import { styles } from "../../styles/components/training/InviteesField.styles";
import Button from "../Button";
import PickerField from "../forms/PickerField";
import { createMemberOption } from "../members/memberOption";

/** The picker for the field "invitedIds" of a form's `control`. */
export default function InviteesField({ control }) {
  const members = useSessionState(selectActiveMembers);
  const { field } = useController({ control, name: "invitedIds" });
  const invitedIds = new Set(field.value);
  const uninvitedIds = members.map(({ userId }) => userId).filter((id) => !invitedIds.has(id));
  return (
    <View>
      <PickerField
        control={control}
        name="invitedIds"
        label="Invited"
        options={members.map(createMemberOption)}
        isMultiple
        maxCount={MAX_PARTICIPANT_COUNT}
        searchPlaceholder="Find a person"
      />
      {uninvitedIds.length > 0 && (
        <Button
          variant="link"
          label="Invite everyone"
          style={styles.action}
          onPress={() => field.onChange([...field.value, ...uninvitedIds])}
        />
      )}
    </View>
  );
}
