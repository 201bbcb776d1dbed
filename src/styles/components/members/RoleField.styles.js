import { StyleSheet } from "react-native";
import { mixins } from "../../theme";

export const styles = StyleSheet.create({
  options: { ...mixins.input, overflow: "hidden" },
});
