import { StyleSheet } from "react-native";
import { spacing, typography } from "../../theme";

export const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  code: { flexShrink: 1 },
  text: { ...typography.section, fontWeight: "400" },
});
