import { StyleSheet } from "react-native";
import { colors, mixins, sizes, spacing, tones } from "../../theme";

export const styles = StyleSheet.create({
  row: {
    ...mixins.row,
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  selected: { backgroundColor: tones.accent.background },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.45 },
});
