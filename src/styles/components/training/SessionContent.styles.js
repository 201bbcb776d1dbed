import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  compactRow: { paddingVertical: spacing.sm },
});
