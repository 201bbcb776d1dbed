import { View } from "react-native";
import { styles } from "../styles/components/SelectableRow.styles";
import CardRow from "./CardRow";
import CheckboxIcon from "./CheckboxIcon";

/**
 * A CardRow for the record with `recordId`. While `isSelected` is undefined it is a button, and a
 * long press selects it; otherwise it is a checkbox. `onSelect` is useSelection's `setSelected`,
 * and is absent for a record that cannot be selected.
 */
export default function SelectableRow({
  recordId,
  isSelected,
  onSelect,
  onPress,
  children,
  ...position
}) {
  const toggleSelection = onSelect && (() => onSelect([recordId], !isSelected));
  if (isSelected === undefined) {
    return (
      <CardRow {...position} onPress={onPress} onLongPress={toggleSelection}>
        {children}
      </CardRow>
    );
  }
  return (
    <CardRow {...position} isChecked={isSelected} onPress={toggleSelection} style={styles.row}>
      <View style={!onSelect && styles.hidden}>
        <CheckboxIcon isChecked={isSelected} />
      </View>
      <View style={styles.content}>{children}</View>
    </CardRow>
  );
}
