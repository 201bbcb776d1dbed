import { StyleSheet } from "react-native";
import { mixins, spacing } from "../theme";

export const styles = StyleSheet.create({
  header: { ...mixins.row, gap: spacing.md, paddingTop: spacing.xs },
  title: { flex: 1 },
});
