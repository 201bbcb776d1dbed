import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  toggle: {
    ...mixins.input,
    ...mixins.row,
    justifyContent: "center",
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
