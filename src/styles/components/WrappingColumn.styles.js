import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
});
