import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  segment: { flexShrink: 1, minWidth: 2 },
});
