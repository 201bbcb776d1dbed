import { View } from "react-native";
import { styles } from "../../styles/components/members/RowMenu.styles";
import OverflowMenu from "../OverflowMenu";

/** An OverflowMenu at the end of a row, with its icon aligned to the card's padding. */
export default function RowMenu(menuProps) {
  return (
    <View style={styles.menu}>
      <OverflowMenu {...menuProps} />
    </View>
  );
}
