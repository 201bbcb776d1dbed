import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: { ...mixins.row, justifyContent: "space-between", paddingVertical: 0 },
  button: { flexShrink: 1, paddingHorizontal: 0, gap: spacing.xs },
});
