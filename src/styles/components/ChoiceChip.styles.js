import { StyleSheet } from "react-native";
import { colors, mixins, radii, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  target: { justifyContent: "center", minHeight: sizes.touchTarget },
  chip: {
    ...mixins.card,
    ...mixins.centered,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.navy, borderColor: colors.navy },
});
