import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  button: { gap: spacing.xs, paddingHorizontal: 2 },
});
