import { useWindowDimensions } from "react-native";
import { styles } from "../../styles/components/accounts/WelcomePanel.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import BrandMark from "../BrandMark";
import GradientPanel from "../GradientPanel";
import { useIsKeyboardOpen } from "../hooks/useIsKeyboardOpen";

const MIN_TALL_WINDOW_HEIGHT = 720;

/** The sign-in screen's header. It collapses for the keyboard, to keep the form's button visible. */
export default function WelcomePanel() {
  const isKeyboardOpen = useIsKeyboardOpen();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const expandedStyle = isTallWindow ? styles.tall : styles.short;
  return (
    <GradientPanel style={[styles.panel, !isKeyboardOpen && expandedStyle]}>
      <BrandMark isLarge={!isKeyboardOpen} />
      {!isKeyboardOpen && (
        <AppText
          color={colors.onNavySecondary}
          maxFontSizeMultiplier={1}
          style={isTallWindow && styles.largeTagline}
        >
          Standards, evidence, audits and training.{"\n"}Ready on the day they walk in.
        </AppText>
      )}
    </GradientPanel>
  );
}
