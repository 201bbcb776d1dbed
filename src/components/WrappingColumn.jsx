import { View, useWindowDimensions } from "react-native";
import { styles } from "../styles/components/WrappingColumn.styles";

/**
 * A growing child of a row with `flexWrap`. The row wraps before the column gets narrower than
 * `minWidth`, which is scaled by the system font size.
 */
export default function WrappingColumn({ minWidth, style, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.column, style, { flexBasis: minWidth * fontScale }]}>{children}</View>
  );
}
