import { View } from "react-native";
import { mixins, radii, tones } from "../styles/theme";
import Icon from "./Icon";

/** An `icon` on a rounded square in a `tone`. `isRound` makes it a circle. */
export default function IconTile({ icon, tone = "neutral", size = 40, isRound = false, style }) {
  const { text, background } = tones[tone];
  const borderRadius = isRound ? radii.pill : size * 0.3;
  return (
    <View
      style={[
        mixins.centered,
        { width: size, height: size, borderRadius, backgroundColor: background },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={text} />
    </View>
  );
}
