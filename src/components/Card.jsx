import { Pressable, View } from "react-native";
import { styles } from "../styles/components/Card.styles";
import { mixins, tones } from "../styles/theme";

/** A bordered card, tinted by `tone`. With `onPress` it is a button named by its text. */
export default function Card({ tone, onPress, accessibilityLabel, style, children }) {
  const cardStyle = [
    styles.card,
    tone && { backgroundColor: tones[tone].card, borderColor: tones[tone].border },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [cardStyle, pressed && mixins.pressed]}
    >
      {children}
    </Pressable>
  );
}
