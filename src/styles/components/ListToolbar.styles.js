import { StyleSheet } from "react-native";
import { mixins, spacing } from "../theme";

export const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  row: { ...mixins.row, gap: spacing.sm },
  search: { flex: 1 },
});
