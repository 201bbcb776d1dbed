import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: { ...mixins.row, flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
  mainButton: { flexGrow: 2 },
});
