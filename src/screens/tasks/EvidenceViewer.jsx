import DeletedScreen from "../../components/DeletedScreen";
import Header from "../../components/Header";
import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import Screen from "../../components/Screen";
import EvidenceImage from "../../components/tasks/EvidenceImage";
import { useActions, useSessionState } from "../../store/hooks";
import { selectTaskEvidence } from "../../store/selectors/evidence";

/** The image `evidenceId` of the task `taskId`, at the size of the screen. */
export default function EvidenceViewer({ route }) {
  const { taskId, evidenceId } = route.params;
  const { openEvidence } = useActions();
  const [openInSystemViewer] = useAsyncAction(openEvidence);
  const evidence = useSessionState((state) => selectTaskEvidence(state, taskId)).find(
    ({ id }) => id === evidenceId,
  );
  if (!evidence) return <DeletedScreen title="Evidence" recordName="file" />;

  const openAction = {
    icon: "open-in-new",
    label: "Open in another app",
    onPress: () => openInSystemViewer(evidence),
  };
  return (
    <Screen header={<Header title={evidence.fileName} leading="close" actions={[openAction]} />}>
      <EvidenceImage evidence={evidence} fallbackAction={openAction} />
    </Screen>
  );
}
