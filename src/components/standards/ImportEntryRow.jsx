import { View } from "react-native";
import { styles } from "../../styles/components/standards/ImportEntryRow.styles";
import AppText from "../AppText";
import CardRow from "../CardRow";
import Chip from "../Chip";

const CHIP_BY_ACTION = {
  update: { label: "Text changes", tone: "info" },
  keep: { label: "Unchanged", tone: "neutral" },
};

/** One entry of planImport. */
export default function ImportEntryRow({ entry, isLast }) {
  const chip = CHIP_BY_ACTION[entry.action];
  return (
    <CardRow isLast={isLast} style={styles.row}>
      <AppText variant="label" style={styles.code}>
        {entry.code}
      </AppText>
      <View style={styles.text}>
        <AppText numberOfLines={4}>{entry.text}</AppText>
        {chip && <Chip {...chip} />}
      </View>
    </CardRow>
  );
}
