import { Text, View } from "react-native";
import { getInitials } from "../lib/format";
import { styles } from "../styles/components/Avatar.styles";

/** The initials of `name` in a circle. Decorative: show the name beside it. */
export default function Avatar({ name, size = 36 }) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: Math.round(size * 0.4) }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
