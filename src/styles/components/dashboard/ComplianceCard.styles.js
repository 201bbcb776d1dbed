import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  card: { ...mixins.row, flexWrap: "wrap", gap: spacing.lg },
  text: { gap: spacing.xs },
});
