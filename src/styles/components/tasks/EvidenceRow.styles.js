import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  file: { flex: 1, justifyContent: "center", minHeight: sizes.touchTarget },
  remove: { marginRight: -spacing.md },
});
