import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  activeFilters: { ...mixins.row, gap: spacing.sm, marginTop: -spacing.xs },
});
