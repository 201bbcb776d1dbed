import FindingContent from "../../components/audits/FindingContent";
import FindingHeader from "../../components/audits/FindingHeader";
import { useCanRecord } from "../../components/audits/useCanRecord";
import BottomBar from "../../components/BottomBar";
import Button from "../../components/Button";
import RecordGate from "../../components/RecordGate";
import Screen from "../../components/Screen";
import { useSessionState } from "../../store/hooks";
import { selectFindingsById } from "../../store/selectors/audits";

export default function FindingDetail({ navigation, route }) {
  const { findingId } = route.params;
  const auditId = useSessionState((state) => selectFindingsById(state).get(findingId)?.auditId);
  const canRecord = useCanRecord(auditId);

  const footer = (
    <BottomBar>
      <Button
        label="Create corrective task"
        onPress={() => navigation.navigate("TaskForm", { findingId })}
      />
    </BottomBar>
  );
  return (
    <RecordGate title="Finding" collection="findings" recordId={findingId}>
      {(finding) => (
        <Screen
          header={<FindingHeader finding={finding} />}
          footer={canRecord && !finding.correctiveTaskId && footer}
        >
          <FindingContent finding={finding} />
        </Screen>
      )}
    </RecordGate>
  );
}
