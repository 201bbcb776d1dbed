import { StyleSheet } from "react-native";

import { mixins, sizes, spacing, tones } from "../../src/styles/theme";

export const styles = StyleSheet.create({
  panel: {
    backgroundColor: tones.warning.background,
    borderColor: tones.warning.border,
    borderTopWidth: 1,
  },
  summary: { ...mixins.row, minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  summaryText: { flex: 1 },
  controls: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
});
