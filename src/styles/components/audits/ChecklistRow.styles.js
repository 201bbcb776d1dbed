import { StyleSheet } from "react-native";
import { mixins, radii, spacing, tones } from "../../theme";

export const styles = StyleSheet.create({
  code: { flexGrow: 1, flexShrink: 1 },
  controls: { ...mixins.row, flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
  note: {
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.neutral.background,
  },
});
