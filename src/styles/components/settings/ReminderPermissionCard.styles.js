import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";

export const styles = StyleSheet.create({
  card: { gap: spacing.md },
  icon: { backgroundColor: colors.card },
});
