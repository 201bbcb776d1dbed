import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: { ...mixins.row, flexWrap: "wrap", columnGap: spacing.sm },
  name: { ...mixins.row, flexWrap: "wrap", columnGap: spacing.sm },
  trailing: { ...mixins.row, gap: spacing.sm, marginLeft: "auto" },
});
