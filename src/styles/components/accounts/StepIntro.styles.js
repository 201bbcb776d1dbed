import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  intro: { gap: spacing.sm },
  heading: { ...mixins.row, gap: spacing.md },
  title: { flex: 1 },
});
