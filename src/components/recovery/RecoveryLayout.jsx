import { useEffect } from "react";
import { View } from "react-native";
import { useServices } from "../../store/hooks";
import { styles } from "../../styles/components/recovery/RecoveryLayout.styles";
import BrandMark from "../BrandMark";
import EmptyState from "../EmptyState";
import GradientPanel from "../GradientPanel";
import { useAnnouncement } from "../hooks/useAnnouncement";
import ScrollContent from "../ScrollContent";

const TITLE = "Something went wrong";

/** An error screen that replaces the navigator. `children` follow `message`, above `footer`. */
export default function RecoveryLayout({ message, footer, children }) {
  const { hideSplashScreen } = useServices();
  useAnnouncement(TITLE);

  // The navigator hides the splash screen, but the error may precede its first render.
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <View style={styles.screen}>
      <GradientPanel style={styles.header}>
        <BrandMark />
      </GradientPanel>
      <ScrollContent>
        <EmptyState icon="alert-circle-outline" tone="danger" title={TITLE} message={message} />
        {children}
      </ScrollContent>
      {footer}
    </View>
  );
}
