import { styles } from "../../styles/components/accounts/WelcomePanel.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import BrandMark from "../BrandMark";
import GradientPanel from "../GradientPanel";
import { useIsKeyboardOpen } from "../hooks/useIsKeyboardOpen";

/** The sign-in screen's header. It collapses for the keyboard, to keep the form's button visible. */
export default function WelcomePanel() {
  const isKeyboardOpen = useIsKeyboardOpen();
  return (
    <GradientPanel style={[styles.panel, !isKeyboardOpen && styles.expanded]}>
      <BrandMark isLarge={!isKeyboardOpen} />
      {!isKeyboardOpen && (
        <AppText color={colors.onNavySecondary} maxFontSizeMultiplier={1} style={styles.tagline}>
          Standards, evidence, audits and training.{"\n"}Ready on the day they walk in.
        </AppText>
      )}
    </GradientPanel>
  );
}
