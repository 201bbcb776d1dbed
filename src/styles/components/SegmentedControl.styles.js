import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radii.control, backgroundColor: colors.onNavyControl },
  // Paper squares the inner corners of each segment, so every corner is set explicitly.
  segment: {
    overflow: "hidden",
    borderWidth: 0,
    borderRadius: radii.control - 2,
    borderTopLeftRadius: radii.control - 2,
    borderTopRightRadius: radii.control - 2,
    borderBottomLeftRadius: radii.control - 2,
    borderBottomRightRadius: radii.control - 2,
  },
  // The negative margin reclaims Paper's fixed padding, which truncates labels at 320 pt.
  label: {
    fontSize: 14,
    fontWeight: "700",
    letterSpacing: 0,
    flexShrink: 1,
    maxWidth: "150%",
    marginHorizontal: -spacing.lg,
    paddingVertical: 3,
  },
});
