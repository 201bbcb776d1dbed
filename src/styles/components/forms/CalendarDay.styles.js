import { StyleSheet } from "react-native";
import { colors, mixins, radii, sizes, tones } from "../../theme";

export const styles = StyleSheet.create({
  day: {
    ...mixins.centered,
    alignSelf: "stretch",
    height: sizes.touchTarget,
    marginVertical: -6,
    borderRadius: radii.control,
  },
  today: {
    backgroundColor: tones.accent.background,
    borderColor: tones.accent.border,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.navy, borderWidth: 0 },
  disabledText: { color: tones.neutral.graphic },
  selectedText: { color: colors.onNavy, fontWeight: "700" },
});
