import { useState } from "react";
import { View } from "react-native";
import { getErrorMessage } from "../../lib/errorMessages";
import { useActions, useAuthState, useSessionState } from "../../store/hooks";
import EmailText from "../accounts/EmailText";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useAsyncAction } from "../hooks/useAsyncAction";

const NO_INVITE_MESSAGE =
  "No invites yet. An invite lasts 14 days, so ask again if yours is older.";

/** For a user without invites: the address that one must go to, and a button that refetches them. */
export default function InviteCheckCard() {
  const email = useAuthState((state) => state.user.email);
  const error = useSessionState((state) => state.organisationsError);
  const { refreshOrganisations } = useActions();
  const [hasChecked, setHasChecked] = useState(false);
  const [checkInvites, isChecking] = useAsyncAction(async () => {
    await refreshOrganisations();
    setHasChecked(true);
  });
  const resultMessage = error ? getErrorMessage(error) : NO_INVITE_MESSAGE;
  const visibleMessage = hasChecked && !isChecking ? resultMessage : null;
  useAnnouncement(visibleMessage);

  return (
    <Card>
      <View accessible>
        <AppText variant="secondary">Expecting an invite? It must be sent to</AppText>
        <EmailText email={email} />
      </View>
      <Button
        variant="secondary"
        label="Check for invites"
        isBusy={isChecking}
        onPress={checkInvites}
      />
      {visibleMessage && <AppText variant="secondary">{visibleMessage}</AppText>}
    </Card>
  );
}
