import { View } from "react-native";
import { styles } from "../styles/components/BottomBar.styles";
import { FIXED_AREA_MAX_FONT_SCALE, spacing } from "../styles/theme";
import AppText from "./AppText";
import { useBottomInset } from "./hooks/useBottomInset";

/** The action bar for Screen's `footer`. `hint` says what unblocks the action. */
export default function BottomBar({ hint, children }) {
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset + spacing.md }]}>
      {hint ? (
        <AppText
          variant="secondary"
          maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
          style={styles.hint}
        >
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
