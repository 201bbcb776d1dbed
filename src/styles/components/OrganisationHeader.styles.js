import { StyleSheet } from "react-native";
import { mixins, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  switcher: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  nameRow: { ...mixins.row, gap: spacing.xs },
  name: { flexShrink: 1 },
});
