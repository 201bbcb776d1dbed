import { StyleSheet } from "react-native";
import { mixins, radii, spacing } from "../theme";

export const styles = StyleSheet.create({
  chip: {
    ...mixins.row,
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
