import { StyleSheet } from "react-native";
import { mixins, spacing } from "../theme";

export const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  row: { ...mixins.row, gap: spacing.sm },
  search: { flex: 1 },
});
