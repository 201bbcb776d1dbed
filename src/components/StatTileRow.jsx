import { View, useWindowDimensions } from "react-native";
import { styles } from "../styles/components/StatTileRow.styles";

/** Lays its child StatTiles out in one row, which wraps only when the system font is enlarged. */
export default function StatTileRow({ style, children }) {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.row, fontScale > 1 && styles.wrapping, style]}>{children}</View>;
}
