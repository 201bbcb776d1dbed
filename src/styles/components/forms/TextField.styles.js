import { StyleSheet } from "react-native";
import { colors, mixins, sizes, spacing, typography } from "../../theme";

export const styles = StyleSheet.create({
  box: { ...mixins.input, ...mixins.row },
  focused: { borderColor: colors.navy },
  invalid: { borderColor: colors.danger },
  // The box's border is the focus indicator, so the input draws no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 240, textAlignVertical: "top" },
});
