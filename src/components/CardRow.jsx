import { Pressable, View } from "react-native";
import { styles } from "../styles/components/CardRow.styles";

/**
 * One row of a grouped card. Each row draws its own part of the border, chosen by `isFirst` and
 * `isLast`, so rows also work as List items. With `onPress` it is a button. `style` is the content's.
 * `isExpanded` is the state of a row that collapses those under it.
 */
export default function CardRow({
  isFirst = false,
  isLast = false,
  isExpanded,
  onPress,
  accessibilityLabel,
  style,
  children,
}) {
  const rowStyle = [styles.row, isFirst && styles.first, isLast && styles.last];
  const content = (
    <View style={[styles.content, !isFirst && styles.divided, style]}>{children}</View>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}
