import { useActions, useAuthActions, useSessionState } from "../../store/hooks";
import { selectIsOnline } from "../../store/selectors/sync";
import BottomBar from "../BottomBar";
import Button from "../Button";
import { useAsyncAction } from "../hooks/useAsyncAction";

/**
 * The recovery screen's buttons for a signed-in user. If the first screen is the one that fails, the
 * second button avoids it: the Dashboard by closing the organisation, Organisations by signing out.
 */
export default function SessionRecoveryActions({ onRecovered }) {
  const hasOpenOrganisation = useSessionState((state) => state.orgId !== null);
  const isOnline = useSessionState(selectIsOnline);
  const { refreshOrganisations, resetOrganisation } = useActions();
  const { signOut } = useAuthActions();

  const [retryRender, isRetrying] = useAsyncAction(async () => {
    // Without an open organisation there is no event stream, so nothing else refetches the lists.
    if (!hasOpenOrganisation) await refreshOrganisations();
    onRecovered();
  });
  const [leaveOrganisation] = useAsyncAction(() => resetOrganisation().finally(onRecovered));
  const [endSession, isSigningOut] = useAsyncAction(signOut);

  // Offline, a user who signed out could not sign in again.
  const canSignOut = !hasOpenOrganisation && isOnline;
  return (
    <BottomBar hint={hasOpenOrganisation && "If it happens again, reopen it from Organisations."}>
      <Button label="Try again" isBusy={isRetrying} onPress={retryRender} />
      {hasOpenOrganisation && (
        <Button variant="secondary" label="Go to Organisations" onPress={leaveOrganisation} />
      )}
      {canSignOut && (
        <Button variant="secondary" label="Sign out" isBusy={isSigningOut} onPress={endSession} />
      )}
    </BottomBar>
  );
}
