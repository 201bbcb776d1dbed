import { StyleSheet } from "react-native";
import { colors, mixins, sizes, typography } from "../theme";

export const styles = StyleSheet.create({
  field: { ...mixins.input, height: sizes.control },
  input: {
    fontSize: typography.body.fontSize,
    minHeight: 0,
    paddingLeft: 0,
    color: colors.text,
  },
});
