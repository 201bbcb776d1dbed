import { StyleSheet } from "react-native";
import { mixins, spacing } from "../theme";

export const styles = StyleSheet.create({
  header: { ...mixins.row, flexWrap: "wrap", columnGap: spacing.md, paddingTop: spacing.xs },
});
