import { styles } from "../../styles/components/standards/ImportEntryRow.styles";
import AppText from "../AppText";
import CardRow from "../CardRow";
import Chip from "../Chip";
import WrappingColumn from "../WrappingColumn";

const MIN_TEXT_WIDTH = 150;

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
      <WrappingColumn minWidth={MIN_TEXT_WIDTH} style={styles.text}>
        <AppText numberOfLines={4}>{entry.text}</AppText>
        {entry.action === "update" && (
          <AppText variant="secondary" numberOfLines={4}>{`Was: ${entry.previousText}`}</AppText>
        )}
        {chip && <Chip {...chip} />}
      </WrappingColumn>
    </CardRow>
  );
}
