import { View } from "react-native";
import { styles } from "../styles/components/BottomBar.styles";
import { spacing } from "../styles/theme";
import AppText from "./AppText";
import { useBottomInset } from "./hooks/useBottomInset";

/** The action bar for Screen's `footer`. `hint` says what unblocks the action. */
export default function BottomBar({ hint, children }) {
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset + spacing.md }]}>
      {hint ? (
        <AppText variant="secondary" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
