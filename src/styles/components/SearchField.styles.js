import { StyleSheet } from "react-native";
import { colors, mixins, sizes, typography } from "../theme";

export const styles = StyleSheet.create({
  field: mixins.input,
  input: {
    fontSize: typography.body.fontSize,
    minHeight: sizes.control,
    paddingLeft: 0,
    color: colors.text,
  },
});
