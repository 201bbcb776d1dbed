import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  code: { minWidth: "22%", maxWidth: "40%", paddingTop: 2 },
  text: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
});
