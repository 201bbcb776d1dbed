import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  heading: { paddingTop: 0, paddingBottom: spacing.sm },
});
