import { StyleSheet } from "react-native";
import { colors } from "../theme";

export const styles = StyleSheet.create({
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  percent: { fontWeight: "900", color: colors.text },
});
