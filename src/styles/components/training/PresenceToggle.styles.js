import { StyleSheet } from "react-native";
import { colors, mixins, radii, sizes } from "../../theme";

export const styles = StyleSheet.create({
  toggle: {
    ...mixins.centered,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
