import { StyleSheet } from "react-native";
import { colors, mixins, radii, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  toast: {
    ...mixins.row,
    gap: spacing.sm,
    maxWidth: "90%",
    minHeight: sizes.control,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.navy,
  },
  message: { flexShrink: 1 },
});
