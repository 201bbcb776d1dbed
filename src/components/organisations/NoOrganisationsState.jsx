import { useActions, useAuthState, useSessionState } from "../../store/hooks";
import { selectOrganisationList } from "../../store/selectors/organisations";
import EmptyState from "../EmptyState";
import ErrorState from "../ErrorState";
import Skeleton from "../Skeleton";
import InviteCheckCard from "./InviteCheckCard";

/** The organisation list without items: its first load, that load's error, or the empty state. */
export default function NoOrganisationsState() {
  const { organisations, receivedInvites, error } = useSessionState(selectOrganisationList);
  const isEmailVerified = useAuthState((state) => state.user.emailVerified);
  const { refreshOrganisations } = useActions();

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
  return (
    <>
      <EmptyState
        icon="office-building-outline"
        message="Create your first organisation or wait for an invite."
      />
      {isEmailVerified && <InviteCheckCard />}
    </>
  );
}
