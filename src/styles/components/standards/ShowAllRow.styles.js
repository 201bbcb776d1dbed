import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
