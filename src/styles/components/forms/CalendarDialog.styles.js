import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  // Tall enough for six weeks, so that the month arrows stay in position from month to month.
  calendar: { minHeight: 364, marginHorizontal: -spacing.md, marginTop: -spacing.md },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.xl,
  },
  cancel: { flexGrow: 1 },
});
