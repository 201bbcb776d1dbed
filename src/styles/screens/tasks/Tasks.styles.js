import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
