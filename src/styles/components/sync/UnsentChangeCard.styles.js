import { StyleSheet } from "react-native";
import { tones } from "../../theme";

export const styles = StyleSheet.create({
  refused: { borderColor: tones.danger.border },
  origin: { flexShrink: 1 },
});
