import { useEffect } from "react";
import { View } from "react-native";
import BottomBar from "../components/BottomBar";
import BrandMark from "../components/BrandMark";
import Button from "../components/Button";
import EmptyState from "../components/EmptyState";
import GradientPanel from "../components/GradientPanel";
import { useAnnouncement } from "../components/hooks/useAnnouncement";
import SessionRecoveryActions from "../components/recovery/SessionRecoveryActions";
import UnsentWorkCallout from "../components/recovery/UnsentWorkCallout";
import ScrollContent from "../components/ScrollContent";
import { useAuthState, useServices } from "../store/hooks";
import { styles } from "../styles/screens/Recovery.styles";

const TITLE = "Something went wrong";

/**
 * Replaces the navigator after a render error, so it has no navigation context and no dialogs.
 * `resetErrorBoundary` mounts the navigator again, at its first screen.
 */
export default function Recovery({ resetErrorBoundary }) {
  const { hideSplashScreen } = useServices();
  const isSignedIn = useAuthState((state) => state.status === "signedIn");
  useAnnouncement(TITLE);

  // The navigator hides the splash screen, but an error in its first render comes before that.
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <View style={styles.screen}>
      <GradientPanel style={styles.header}>
        <BrandMark />
      </GradientPanel>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={TITLE}
          message="Tickmark couldn't show this screen."
        />
        {isSignedIn && <UnsentWorkCallout />}
      </ScrollContent>
      {isSignedIn ? (
        <SessionRecoveryActions onRecovered={resetErrorBoundary} />
      ) : (
        <BottomBar>
          <Button label="Try again" onPress={() => resetErrorBoundary()} />
        </BottomBar>
      )}
    </View>
  );
}
