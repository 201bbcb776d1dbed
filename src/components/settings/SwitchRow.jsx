import { View } from "react-native";
import { Switch } from "react-native-paper";
import { styles } from "../../styles/components/settings/SwitchRow.styles";
import { colors } from "../../styles/theme";
import CardRow from "../CardRow";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** A Settings row that is a switch as a whole. The other props are CardRow's. */
export default function SwitchRow({ icon, title, subtitle, isOn, onChange, ...rowProps }) {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} color={colors.navy} />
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
