import { StyleSheet } from "react-native";
import { mixins, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  event: { flexDirection: "row", gap: spacing.sm, paddingTop: spacing.md },
  body: { flex: 1, gap: spacing.xs, paddingTop: 3 },
  heading: { ...mixins.row, flexWrap: "wrap", columnGap: spacing.sm },
  action: { flexShrink: 1 },
  note: {
    ...mixins.card,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
