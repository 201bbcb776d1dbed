import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  resendButton: { alignSelf: "flex-start" },
});
