import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  item: { ...mixins.row, gap: spacing.xs, minWidth: "50%" },
  text: { flexShrink: 1 },
});
