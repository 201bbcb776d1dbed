import { StyleSheet } from "react-native";
import { colors, mixins, radii, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  frame: { alignSelf: "stretch", paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  // Leaves the header's Back or Close button uncovered.
  frameOverHeader: { paddingLeft: sizes.touchTarget + spacing.sm, pointerEvents: "box-none" },
  toast: {
    ...mixins.row,
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderColor: colors.labelText,
    borderWidth: 1,
    backgroundColor: colors.navy,
  },
  message: { flexShrink: 1 },
});
