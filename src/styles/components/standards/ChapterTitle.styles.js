import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: { ...mixins.row, gap: spacing.sm },
  name: { ...mixins.row, flex: 1, flexWrap: "wrap", columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
