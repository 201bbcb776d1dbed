import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.navy },
  content: { flexGrow: 1, justifyContent: "center" },
  image: { flexGrow: 1 },
});
