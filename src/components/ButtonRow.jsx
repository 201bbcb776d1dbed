import { Children } from "react";
import { View, useWindowDimensions } from "react-native";
import { styles } from "../styles/components/ButtonRow.styles";

const MIN_COLUMN_WIDTH = 88;

/** Lays its child Buttons out in equal columns, and wraps them when the system font is large. */
export default function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_COLUMN_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={[styles.column, { flexBasis }]}>
          {button}
        </View>
      ))}
    </View>
  );
}
