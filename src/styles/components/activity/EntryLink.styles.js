import { StyleSheet } from "react-native";
import { mixins, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  link: { ...mixins.row, gap: spacing.xs, minHeight: sizes.touchTarget },
  text: { flex: 1 },
});
