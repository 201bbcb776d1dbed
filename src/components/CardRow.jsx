import { Pressable, View } from "react-native";
import { styles } from "../styles/components/CardRow.styles";

/**
 * One row of a grouped card. Each row draws its own part of the border, chosen by `isFirst` and
 * `isLast`, so rows also work as List items. With `onPress` it is a button. `style` is the content's.
 * `isExpanded` is the state of a row that collapses those under it. With `isChecked` the row is a
 * checkbox, or with `isSwitch` a switch.
 */
export default function CardRow({
  isFirst = false,
  isLast = false,
  isExpanded,
  isChecked,
  isSwitch = false,
  onPress,
  onLongPress,
  accessibilityLabel,
  style,
  children,
}) {
  const rowStyle = [
    styles.row,
    isFirst && styles.first,
    isLast && styles.last,
    isChecked && !isSwitch && styles.checked,
  ];
  const content = (
    <View style={[styles.content, !isFirst && styles.divided, style]}>{children}</View>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  const checkableRole = isSwitch ? "switch" : "checkbox";
  return (
    <Pressable
      role={isChecked === undefined ? "button" : checkableRole}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={onPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}
