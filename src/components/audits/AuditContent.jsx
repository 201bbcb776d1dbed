import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { isClosed } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectAuditFindings } from "../../store/selectors/audits";
import { selectCan } from "../../store/selectors/organisations";
import { styles } from "../../styles/components/audits/AuditContent.styles";
import AppText from "../AppText";
import Card from "../Card";
import ChipRow from "../ChipRow";
import List from "../List";
import SectionHeader from "../SectionHeader";
import RefusedChanges from "../sync/RefusedChanges";
import WaitingMark from "../WaitingMark";
import AuditStatusChip from "./AuditStatusChip";
import ChecklistCard from "./ChecklistCard";
import ClosedAuditNotice from "./ClosedAuditNotice";
import FindingRow from "./FindingRow";
import MeetingList from "./MeetingList";
import TextSection from "./TextSection";
import { useCanRecord } from "./useCanRecord";

/** The meetings, checklist progress and findings of `audit`, as one list. */
export default function AuditContent({ audit }) {
  const auditId = audit.id;
  const navigation = useNavigation();
  const findings = useSessionState((state) => selectAuditFindings(state, auditId));
  const canReadDetail = useSessionState((state) => selectCan(state, "read_audit_detail"));
  const canRecord = useCanRecord(auditId);
  const addAction = {
    label: "Add finding",
    onPress: () => navigation.navigate("FindingForm", { auditId }),
  };

  const overview = (
    <>
      <View style={styles.cards}>
        <RefusedChanges recordId={auditId} />
        {isClosed(audit) ? (
          <ClosedAuditNotice audit={audit} />
        ) : (
          <ChipRow>
            <AuditStatusChip status={audit.status} />
            <WaitingMark recordId={auditId} />
          </ChipRow>
        )}
        {audit.conclusion ? <TextSection title="Conclusion" text={audit.conclusion} /> : null}
        <SectionHeader title={canReadDetail ? "Meetings" : "Your meetings"} />
        <MeetingList auditId={auditId} />
        {canReadDetail && <ChecklistCard audit={audit} />}
      </View>
      <SectionHeader title="Findings" action={canRecord && addAction} style={styles.heading} />
    </>
  );
  const emptyCard = (
    <Card>
      <AppText variant="secondary">
        {canRecord
          ? "No findings yet. Add one here, or raise one from the checklist."
          : "No findings recorded."}
      </AppText>
    </Card>
  );
  return (
    <List
      data={findings}
      renderItem={({ item, index }) => (
        <FindingRow finding={item} isFirst={index === 0} isLast={index === findings.length - 1} />
      )}
      ListHeaderComponent={overview}
      ListEmptyComponent={emptyCard}
    />
  );
}
