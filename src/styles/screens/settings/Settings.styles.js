import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  version: { marginTop: spacing.sm, textAlign: "center" },
});
