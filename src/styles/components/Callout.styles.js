import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1, justifyContent: "center", gap: 2 },
});
