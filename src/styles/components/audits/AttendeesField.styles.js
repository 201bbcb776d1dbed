import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  copyButton: { alignSelf: "flex-start" },
});
