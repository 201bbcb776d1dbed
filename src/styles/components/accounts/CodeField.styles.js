import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  input: { fontSize: 22, fontWeight: "800", letterSpacing: 8 },
});
