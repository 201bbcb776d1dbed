import { StyleSheet } from "react-native";
import { mixins, spacing } from "../theme";

export const styles = StyleSheet.create({
  card: { ...mixins.card, gap: spacing.md, padding: spacing.lg },
});
