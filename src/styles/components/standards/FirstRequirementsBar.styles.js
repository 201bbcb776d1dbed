import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: { ...mixins.row, flexWrap: "wrap", gap: spacing.sm },
  mainButton: { flexGrow: 1 },
});
