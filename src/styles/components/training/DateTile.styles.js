import { StyleSheet } from "react-native";
import { mixins, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  tile: {
    ...mixins.centered,
    alignSelf: "flex-start",
    minWidth: 48,
    padding: spacing.xs + 2,
    borderRadius: radii.control,
  },
});
