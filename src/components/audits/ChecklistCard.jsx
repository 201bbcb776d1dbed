import { useNavigation } from "@react-navigation/native";
import { useSessionState } from "../../store/hooks";
import { selectChecklist } from "../../store/selectors/audits";
import { styles } from "../../styles/components/audits/ChecklistCard.styles";
import Card from "../Card";
import IconTile from "../IconTile";
import RowContent from "../RowContent";
import { formatChecklistCounts } from "./auditText";
import ChecklistBar from "./ChecklistBar";

/** The progress of the checklist of `audit`. It opens the checklist. */
export default function ChecklistCard({ audit }) {
  const navigation = useNavigation();
  const checklist = useSessionState((state) => selectChecklist(state, audit));
  return (
    <Card
      onPress={() => navigation.navigate("AuditChecklist", { auditId: audit.id })}
      style={styles.card}
    >
      <RowContent
        leading={<IconTile icon="format-list-checks" tone="accent" />}
        title="Checklist"
        subtitle={formatChecklistCounts(checklist)}
        hasChevron
      />
      <ChecklistBar checklist={checklist} />
    </Card>
  );
}
