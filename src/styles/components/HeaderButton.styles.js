import { StyleSheet } from "react-native";
import { colors, mixins, radii, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  button: {
    ...mixins.row,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.onNavyControl,
  },
});
