import { View } from "react-native";
import { styles } from "../styles/components/Chip.styles";
import { tones } from "../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** A small read-only pill. `tone` is a key of the theme's tones. */
export default function Chip({ label, tone = "neutral", icon }) {
  const { text, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <AppText variant="chip" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
