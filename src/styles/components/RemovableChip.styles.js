import { StyleSheet } from "react-native";
import { mixins, radii, sizes, spacing, tones } from "../theme";

export const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: "center", minHeight: sizes.touchTarget },
  chip: {
    ...mixins.row,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: tones.accent.border,
    backgroundColor: tones.accent.background,
  },
  label: { flexShrink: 1 },
});
