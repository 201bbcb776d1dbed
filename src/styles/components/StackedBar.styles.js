import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    gap: 2,
    height: 10,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  trackOnHeader: { backgroundColor: colors.onNavyControl },
});
