import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  assignee: { ...mixins.row, gap: spacing.sm },
  attributes: { flex: 1 },
});
