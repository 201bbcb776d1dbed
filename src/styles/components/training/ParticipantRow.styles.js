import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  toggles: { ...mixins.row, gap: spacing.sm },
  historyButton: { alignSelf: "flex-start" },
});
