import { StyleSheet } from "react-native";
import { colors, mixins, radii, spacing, tones } from "../../theme";

const MARKER_SIZE = 28;

export const styles = StyleSheet.create({
  marker: {
    ...mixins.centered,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  currentMarker: { borderColor: colors.accent },
  doneMarker: { borderWidth: 0, backgroundColor: tones.success.graphic },
  button: { marginTop: spacing.sm, marginLeft: MARKER_SIZE + spacing.md },
});
