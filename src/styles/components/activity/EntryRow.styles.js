import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: spacing.md },
  body: { flex: 1, gap: 2 },
});
