import { StyleSheet } from "react-native";
import { colors, mixins, radii, sizes, tones } from "../theme";

export const styles = StyleSheet.create({
  marker: {
    ...mixins.centered,
    width: sizes.stepMarker,
    height: sizes.stepMarker,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  current: { borderColor: colors.accent },
  done: { borderWidth: 0, backgroundColor: tones.success.graphic },
});
