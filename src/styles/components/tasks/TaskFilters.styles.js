import { StyleSheet } from "react-native";
import { mixins, radii, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  statusRow: { ...mixins.row, gap: spacing.sm, marginTop: spacing.xs },
  filterButton: {
    ...mixins.input,
    ...mixins.row,
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  // The chips scroll to the screen's right edge, but not under the button.
  statusChips: { flex: 1, overflow: "hidden", marginRight: -spacing.lg, paddingRight: spacing.lg },
  activeFilters: { ...mixins.row, flexWrap: "wrap", columnGap: spacing.sm },
});
