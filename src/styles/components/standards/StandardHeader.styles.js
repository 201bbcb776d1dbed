import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  figures: { ...mixins.row, gap: spacing.md },
  details: { flex: 1 },
});
