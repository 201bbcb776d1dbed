import { StyleSheet } from "react-native";
import { radii } from "../../theme";

export const styles = StyleSheet.create({
  image: { position: "absolute", width: "100%", height: "100%", borderRadius: radii.control },
});
