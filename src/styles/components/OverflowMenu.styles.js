import { StyleSheet } from "react-native";
import { radii } from "../theme";

export const styles = StyleSheet.create({
  menu: { borderRadius: radii.control },
  itemRow: { alignItems: "center" },
});
