import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  heading: { minHeight: sizes.control, marginTop: spacing.xs },
});
