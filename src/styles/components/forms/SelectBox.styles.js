import { StyleSheet } from "react-native";
import { colors, mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  box: {
    ...mixins.input,
    ...mixins.row,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  invalid: { borderColor: colors.danger },
  shaded: { backgroundColor: colors.pressed },
  value: { flex: 1, gap: spacing.sm },
});
