import { StyleSheet } from "react-native";
import { mixins, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  button: { ...mixins.centered, width: sizes.touchTarget, height: sizes.touchTarget },
  outlined: { ...mixins.input, width: sizes.control + spacing.sm },
});
