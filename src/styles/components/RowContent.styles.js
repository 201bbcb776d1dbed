import { StyleSheet } from "react-native";
import { mixins, spacing } from "../theme";

export const styles = StyleSheet.create({
  row: { ...mixins.row, gap: spacing.md },
  wrappingParts: {
    ...mixins.row,
    flexWrap: "wrap",
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  text: { gap: 2 },
});
