import { View, useWindowDimensions } from "react-native";
import { styles } from "../../styles/components/standards/ImportEntryRow.styles";
import AppText from "../AppText";
import CardRow from "../CardRow";
import Chip from "../Chip";

// Scaled by the system font size, so that large text wraps under its code.
const MIN_TEXT_WIDTH = 150;

const CHIP_BY_ACTION = {
  update: { label: "Text changes", tone: "info" },
  keep: { label: "Unchanged", tone: "neutral" },
};

/** One entry of planImport. */
export default function ImportEntryRow({ entry, isLast }) {
  const { fontScale } = useWindowDimensions();
  const chip = CHIP_BY_ACTION[entry.action];
  return (
    <CardRow isLast={isLast} style={styles.row}>
      <AppText variant="label" style={styles.code}>
        {entry.code}
      </AppText>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText numberOfLines={4}>{entry.text}</AppText>
        {entry.action === "update" && (
          <AppText variant="secondary" numberOfLines={4}>{`Was: ${entry.previousText}`}</AppText>
        )}
        {chip && <Chip {...chip} />}
      </View>
    </CardRow>
  );
}
