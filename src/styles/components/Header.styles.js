import { StyleSheet } from "react-native";
import { mixins, spacing } from "../theme";

export const styles = StyleSheet.create({
  titleRow: {
    ...mixins.row,
    minHeight: 60,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  titleRowWithoutButton: { paddingLeft: spacing.lg },
  title: { flex: 1 },
  lastButton: { marginRight: spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
