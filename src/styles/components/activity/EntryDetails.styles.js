import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  details: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.page,
    borderRadius: radii.control,
  },
  toggle: { alignSelf: "flex-start" },
});
