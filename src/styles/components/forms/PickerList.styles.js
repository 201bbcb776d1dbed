import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  search: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  list: { flex: 1 },
});
