import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { ...mixins.row, flexWrap: "wrap", columnGap: spacing.md },
  title: { flexGrow: 1 },
  // The link is taller than its text, for the touch target.
  action: { alignSelf: "flex-start", marginTop: -spacing.sm, marginBottom: -spacing.md },
});
