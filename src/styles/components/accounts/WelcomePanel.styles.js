import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  expanded: { paddingTop: 64, paddingBottom: 40 },
  tagline: { fontSize: 17, lineHeight: 24 },
});
