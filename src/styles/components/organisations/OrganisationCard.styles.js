import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";

export const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  open: { borderColor: colors.navy },
  chips: { marginTop: spacing.xs },
});
