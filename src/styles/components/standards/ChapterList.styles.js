import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  laterChapter: { paddingTop: spacing.md },
});
