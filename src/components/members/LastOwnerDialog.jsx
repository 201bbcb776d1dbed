import AppText from "../AppText";
import Button from "../Button";
import Dialog from "../Dialog";

/** Explains why the only Owner can neither leave nor take another role. */
export default function LastOwnerDialog({ onDismiss }) {
  return (
    <Dialog
      title="You're the only Owner"
      onDismiss={onDismiss}
      footer={<Button label="OK" onPress={onDismiss} />}
    >
      <AppText>
        An organisation always needs an Owner. In Members, make someone else an Owner first. Then
        you can leave or take another role.
      </AppText>
    </Dialog>
  );
}
