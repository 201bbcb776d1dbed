import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: 2, minWidth: 80, padding: spacing.md },
});
