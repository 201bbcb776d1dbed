import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  intro: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1, gap: 2 },
});
