import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  short: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.lg },
  tall: { paddingTop: 64, paddingBottom: 40 },
  largeTagline: { fontSize: 17, lineHeight: 24 },
});
