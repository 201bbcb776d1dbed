import AppText from "../AppText";
import Button from "../Button";
import Dialog from "../Dialog";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** Explains that the account cannot be deleted while it is the only Owner of `organisationNames`. */
export default function OwnedOrganisationsDialog({ organisationNames, onDismiss }) {
  return (
    <Dialog
      title="You're the only Owner"
      onDismiss={onDismiss}
      footer={<Button label="OK" onPress={onDismiss} />}
    >
      {organisationNames.map((name, index) => (
        <RowContent
          key={index}
          leading={<IconTile icon="office-building-outline" />}
          title={name}
        />
      ))}
      <AppText>
        An organisation always needs an Owner. Make someone else an Owner in Members, or delete the
        organisation. Then you can delete your account.
      </AppText>
    </Dialog>
  );
}
