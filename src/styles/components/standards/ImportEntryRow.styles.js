import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-start",
    columnGap: spacing.md,
  },
  code: { minWidth: "22%", flexShrink: 1, paddingTop: 2 },
  text: { alignItems: "flex-start", gap: spacing.xs },
});
