import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  standard: { paddingTop: spacing.md },
});
