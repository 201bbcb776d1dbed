import { StyleSheet } from "react-native";
import { colors, mixins, radii } from "../theme";

export const styles = StyleSheet.create({
  circle: { ...mixins.centered, borderRadius: radii.pill, backgroundColor: colors.border },
  initials: { fontWeight: "800", color: colors.labelText },
});
