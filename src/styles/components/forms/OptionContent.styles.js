import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  option: { ...mixins.row, flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  text: { flex: 1 },
});
