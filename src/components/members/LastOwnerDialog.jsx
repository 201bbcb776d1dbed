import { useNavigation, useRoute } from "@react-navigation/native";
import { useSessionState } from "../../store/hooks";
import { selectActiveMembers } from "../../store/selectors/organisations";
import AppText from "../AppText";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Dialog from "../Dialog";

/** Explains why the only Owner can neither leave nor take another role, and links to Members. */
export default function LastOwnerDialog({ onDismiss }) {
  const navigation = useNavigation();
  const isOnMembersScreen = useRoute().name === "Members";
  const isOnlyMember = useSessionState((state) => selectActiveMembers(state).length === 1);

  function openMembers() {
    onDismiss();
    navigation.navigate("Members");
  }

  const footer = isOnMembersScreen ? (
    <Button label="OK" onPress={onDismiss} />
  ) : (
    <ButtonRow>
      <Button variant="secondary" label="Not now" onPress={onDismiss} />
      <Button label="Members" onPress={openMembers} />
    </ButtonRow>
  );
  return (
    <Dialog title="You're the only Owner" onDismiss={onDismiss} footer={footer}>
      <AppText>
        {isOnlyMember
          ? "Nobody else has joined. Invite someone as an Owner first, or delete the organisation in Settings."
          : "An organisation always needs an Owner. Make someone else an Owner first. Then you can leave or take another role."}
      </AppText>
    </Dialog>
  );
}
