import { StyleSheet } from "react-native";
import { colors, mixins, radii, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  row: { ...mixins.row, gap: spacing.sm, paddingRight: spacing.md },
  count: { flex: 1 },
  button: {
    ...mixins.centered,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.onNavyControl,
  },
});
