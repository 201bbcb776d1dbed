import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  prompt: { marginBottom: spacing.md },
  heading: { paddingTop: 0, marginBottom: spacing.md },
  laterHeading: { marginTop: spacing.lg },
});
