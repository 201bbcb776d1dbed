import { useState } from "react";
import { getErrorMessage } from "../../lib/errorMessages";
import { useActions, useAuthState, useSessionState } from "../../store/hooks";
import { selectOrganisationList } from "../../store/selectors/organisations";
import { styles } from "../../styles/components/organisations/NoOrganisationsState.styles";
import AppText from "../AppText";
import EmptyState from "../EmptyState";
import ErrorState from "../ErrorState";
import { useAsyncAction } from "../hooks/useAsyncAction";
import Skeleton from "../Skeleton";

/** The organisation list without items: its first load, that load's error, or the empty state. */
export default function NoOrganisationsState() {
  const { organisations, receivedInvites, error } = useSessionState(selectOrganisationList);
  const isEmailVerified = useAuthState((state) => state.user.emailVerified);
  const email = useAuthState((state) => state.user.email);
  const { refreshOrganisations } = useActions();
  const [hasChecked, setHasChecked] = useState(false);
  const [checkInvites, isChecking] = useAsyncAction(async () => {
    await refreshOrganisations();
    setHasChecked(true);
  });

  if (!organisations) {
    if (!error) return <Skeleton />;
    return (
      <ErrorState
        title="Your organisations didn't load"
        error={error}
        onRetry={refreshOrganisations}
      />
    );
  }
  if (receivedInvites.length > 0) return null;

  const checkAction = {
    variant: "secondary",
    label: "Check for invites",
    isBusy: isChecking,
    onPress: checkInvites,
  };
  return (
    <>
      <EmptyState
        icon="office-building-outline"
        message="Create your first organisation or wait for an invite."
        action={isEmailVerified && checkAction}
      />
      {hasChecked && !isChecking && (
        <AppText role="alert" variant="secondary" style={styles.result}>
          {error ? getErrorMessage(error) : `No invites for ${email} yet.`}
        </AppText>
      )}
    </>
  );
}
