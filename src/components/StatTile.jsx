import { styles } from "../styles/components/StatTile.styles";
import { tones } from "../styles/theme";
import AppText from "./AppText";
import Card from "./Card";

/** A `value` over its `label`, for a row of tiles. `tone` tints it; `onPress` opens its list. */
export default function StatTile({ value, label, tone, onPress }) {
  const color = tones[tone]?.text;
  return (
    <Card
      tone={tone}
      onPress={onPress}
      accessibilityLabel={`${value} ${label}`}
      style={styles.tile}
    >
      <AppText variant="title" color={color}>
        {value.toLocaleString("en")}
      </AppText>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Card>
  );
}
