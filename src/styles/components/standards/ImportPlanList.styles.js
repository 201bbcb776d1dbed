import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  toggle: { ...mixins.row, gap: spacing.md },
  toggleLabel: { flex: 1 },
  block: { paddingTop: spacing.md },
});
