import { StyleSheet } from "react-native";
import { mixins, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  heading: {
    ...mixins.row,
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
  },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  summary: { ...mixins.row, gap: spacing.xs + 2 },
});
