import { StyleSheet } from "react-native";
import { colors, mixins, radii, spacing } from "../theme";

export const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: mixins.row,
  circle: { width: 56, height: 56, borderRadius: radii.pill, backgroundColor: colors.divider },
  lines: { flex: 1, gap: spacing.md },
  longLine: { width: "75%", height: 14, borderRadius: radii.pill, backgroundColor: colors.border },
  shortLine: {
    width: "45%",
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
});
