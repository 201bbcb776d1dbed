import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  button: { marginTop: spacing.sm, marginLeft: sizes.stepMarker + spacing.md },
});
