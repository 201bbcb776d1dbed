import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg },
  text: { textAlign: "center" },
});
