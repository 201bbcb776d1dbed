import { StyleSheet } from "react-native";
import { colors, mixins, radii, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  button: {
    ...mixins.row,
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.navy },
  secondary: mixins.input,
  danger: { backgroundColor: colors.danger },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: "center" },
});
