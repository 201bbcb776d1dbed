import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  templates: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  outlines: { ...mixins.card, overflow: "hidden" },
});
