import { StyleSheet } from "react-native";
import { mixins } from "../../theme";

export const styles = StyleSheet.create({
  box: { ...mixins.card, overflow: "hidden" },
});
