import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: { ...mixins.row, flexWrap: "wrap", columnGap: spacing.sm },
  name: { ...mixins.row, flexGrow: 1, flexShrink: 1, flexWrap: "wrap", columnGap: spacing.sm },
  trailing: { ...mixins.row, gap: spacing.sm, marginLeft: "auto" },
  title: { flexGrow: 1, flexShrink: 1 },
});
