import { StyleSheet } from "react-native";
import { mixins, sizes } from "../../theme";

export const styles = StyleSheet.create({
  stars: mixins.row,
  star: { ...mixins.centered, width: sizes.touchTarget, height: sizes.touchTarget },
});
