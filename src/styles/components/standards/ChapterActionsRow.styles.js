import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: { ...mixins.row, justifyContent: "space-between", paddingVertical: 0 },
  // Aligns the menu's icon with the chevron of the row above.
  menu: { marginRight: -spacing.md },
  button: { flexShrink: 1, paddingHorizontal: 0, gap: spacing.xs },
});
