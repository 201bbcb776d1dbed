import { StyleSheet } from "react-native";
import { mixins, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  banner: {
    ...mixins.row,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  summary: { flex: 1 },
  counts: { maxWidth: "40%", textAlign: "right" },
});
