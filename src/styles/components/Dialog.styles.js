import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export const styles = StyleSheet.create({
  overlay: { padding: spacing.lg },
  surface: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 480,
    borderRadius: radii.dialog,
  },
  dialog: {
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: radii.dialog,
  },
  body: { flexShrink: 1, backgroundColor: colors.card },
  fill: { flex: 1 },
  titleBar: { padding: spacing.lg, backgroundColor: colors.navy },
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
