import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  tiles: { paddingBottom: spacing.md },
  block: { paddingTop: spacing.md },
  showAll: { paddingVertical: 0 },
});
