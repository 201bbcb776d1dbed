import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  card: { ...mixins.row, gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
