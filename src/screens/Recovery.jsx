import BottomBar from "../components/BottomBar";
import Button from "../components/Button";
import RecoveryLayout from "../components/recovery/RecoveryLayout";
import SessionRecoveryActions from "../components/recovery/SessionRecoveryActions";
import UnsentWorkCallout from "../components/recovery/UnsentWorkCallout";
import { useAuthState } from "../store/hooks";

/**
 * Replaces the navigator after a render error, so it has no navigation context and no dialogs.
 * `resetErrorBoundary` mounts the navigator again, at its first screen.
 */
export default function Recovery({ resetErrorBoundary }) {
  const isSignedIn = useAuthState((state) => state.status === "signedIn");
  const footer = isSignedIn ? (
    <SessionRecoveryActions onRecovered={resetErrorBoundary} />
  ) : (
    <BottomBar>
      <Button label="Try again" onPress={() => resetErrorBoundary()} />
    </BottomBar>
  );
  return (
    <RecoveryLayout message="Tickmark couldn't show this screen." footer={footer}>
      {isSignedIn && <UnsentWorkCallout />}
    </RecoveryLayout>
  );
}
