import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  icon: { marginBottom: spacing.md },
  text: { maxWidth: 300, textAlign: "center" },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
