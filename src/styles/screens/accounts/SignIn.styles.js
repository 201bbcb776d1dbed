import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  actions: { gap: spacing.md },
  signUp: {
    ...mixins.row,
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.xs,
    marginTop: "auto",
  },
});
