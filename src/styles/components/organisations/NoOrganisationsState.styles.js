import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  result: { textAlign: "center" },
});
