import { StyleSheet } from "react-native";
import { mixins, spacing } from "../../theme";

export const styles = StyleSheet.create({
  // The margin aligns the chevron with that of a ChapterRow.
  row: { ...mixins.row, marginRight: -spacing.md, paddingVertical: 0 },
  checkbox: { ...mixins.row, flex: 1, gap: spacing.md, paddingVertical: spacing.md },
  title: { flex: 1 },
});
