import { useState } from "react";
import { ROLE_LABELS } from "../../lib/labels";
import { useActions } from "../../store/hooks";
import { styles } from "../../styles/components/organisations/ReceivedInviteCard.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Card from "../Card";
import ConfirmDialog from "../ConfirmDialog";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useToasts } from "../hooks/useToasts";
import IconTile from "../IconTile";
import { useInviteExpiry } from "../members/useInviteExpiry";
import RowContent from "../RowContent";

/** An `invite` to the user, with Accept and Decline. */
export default function ReceivedInviteCard({ invite }) {
  const { acceptInvite, declineInvite, refreshOrganisations } = useActions();
  const { showError, showNotice } = useToasts();
  const [isDeclining, setIsDeclining] = useState(false);
  const { id, organisationName, invitedByName, role } = invite;
  const expiry = useInviteExpiry(invite);

  function handleError(error) {
    if (error.code === "not_found") showNotice(`The invite to ${organisationName} was revoked.`);
    else showError(error);
    // The invite may have been revoked or have expired since the list was fetched.
    refreshOrganisations();
  }

  const [joinOrganisation, isAccepting] = useAsyncAction(() => acceptInvite(id), {
    successMessage: `You've joined ${organisationName}.`,
    onError: handleError,
  });

  return (
    <Card tone="accent">
      <RowContent
        leading={<IconTile icon="email-open-outline" tone="accent" style={styles.icon} />}
        title={organisationName}
        subtitle={`Invited as ${ROLE_LABELS[role].toLowerCase()} · ${expiry.text}`}
        subtitleColor={colors.labelText}
      >
        <AppText variant="secondary" color={colors.labelText}>
          From {invitedByName}
        </AppText>
      </RowContent>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Decline"
          accessibilityLabel={`Decline invite to ${organisationName}`}
          isDisabled={isAccepting}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          label="Accept invite"
          accessibilityLabel={`Accept invite to ${organisationName}`}
          isBusy={isAccepting}
          onPress={joinOrganisation}
        />
      </ButtonRow>
      {isDeclining && (
        <ConfirmDialog
          title="Decline this invite?"
          message={`To join ${organisationName} later, you'll need a new invite.`}
          confirmLabel="Decline"
          isDestructive
          onConfirm={() => declineInvite(id).catch(handleError)}
          onDismiss={() => setIsDeclining(false)}
        />
      )}
    </Card>
  );
}
