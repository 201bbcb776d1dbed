import { Switch, View } from "react-native";
import { styles } from "../../styles/components/settings/SwitchRow.styles";
import { colors, tones } from "../../styles/theme";
import CardRow from "../CardRow";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

const TRACK_COLORS = { false: tones.neutral.graphic, true: colors.navy };

/** A Settings row that is a switch as a whole. The other props are CardRow's. */
export default function SwitchRow({ icon, title, subtitle, isOn, onChange, ...rowProps }) {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} trackColor={TRACK_COLORS} thumbColor={colors.card} />
    </View>
  );
  return (
    <CardRow {...rowProps} isSwitch isChecked={isOn} onPress={() => onChange(!isOn)}>
      <RowContent
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={indicator}
      />
    </CardRow>
  );
}
