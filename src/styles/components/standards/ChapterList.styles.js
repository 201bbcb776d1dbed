import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  laterChapter: { paddingTop: spacing.md },
});
