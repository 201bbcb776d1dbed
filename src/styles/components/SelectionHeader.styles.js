import { StyleSheet } from "react-native";
import { mixins, spacing } from "../theme";

export const styles = StyleSheet.create({
  row: { ...mixins.row, gap: spacing.sm, paddingRight: spacing.md },
  count: { flex: 1 },
});
