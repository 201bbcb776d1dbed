import { StyleSheet } from "react-native";
import { colors, mixins, radii, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  button: {
    ...mixins.row,
    ...mixins.floating,
    position: "absolute",
    right: spacing.lg,
    gap: spacing.sm,
    height: sizes.floatingButton,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg + spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
});
