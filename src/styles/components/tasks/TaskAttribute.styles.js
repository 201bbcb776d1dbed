import { StyleSheet } from "react-native";
import { mixins } from "../../theme";

export const styles = StyleSheet.create({
  attribute: { ...mixins.row, gap: 2, maxWidth: "100%" },
  text: { flexShrink: 1 },
});
