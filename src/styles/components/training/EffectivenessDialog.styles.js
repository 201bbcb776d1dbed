import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  scores: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
