import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing, tones } from "../theme";

export const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  checked: { backgroundColor: tones.accent.background },
  pressed: { backgroundColor: colors.pressed },
  content: {
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  divided: { borderTopColor: colors.divider, borderTopWidth: 1 },
});
