import { Children } from "react";
import { View } from "react-native";
import { styles } from "../styles/components/ButtonRow.styles";
import WrappingColumn from "./WrappingColumn";

const MIN_COLUMN_WIDTH = 88;

/** Lays its child Buttons out in equal columns, and wraps them when the system font is large. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <WrappingColumn key={button.key} minWidth={MIN_COLUMN_WIDTH}>
          {button}
        </WrappingColumn>
      ))}
    </View>
  );
}
