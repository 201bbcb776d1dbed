import { StyleSheet } from "react-native";
import { colors, mixins, spacing } from "../theme";

export const styles = StyleSheet.create({
  row: { ...mixins.row, gap: spacing.md },
  accent: { color: colors.accent },
});
