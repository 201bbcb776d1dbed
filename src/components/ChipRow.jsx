import { View } from "react-native";
import { styles } from "../styles/components/ChipRow.styles";

/** A wrapping row of chips or other small items. */
export default function ChipRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}
