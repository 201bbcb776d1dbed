import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  summary: { gap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
