import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    backgroundColor: colors.page,
    borderRadius: radii.control,
  },
  link: { alignSelf: "flex-start" },
});
