import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  menu: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
