import { StyleSheet } from "react-native";
import { mixins, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  meetingsHeading: { ...mixins.row, flexWrap: "wrap", justifyContent: "space-between" },
  heading: { minHeight: sizes.control, marginTop: spacing.xs },
});
