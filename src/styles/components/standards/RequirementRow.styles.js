import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  heading: { ...mixins.row, flexWrap: "wrap", columnGap: spacing.sm },
  code: { flexGrow: 1, flexShrink: 1 },
});
