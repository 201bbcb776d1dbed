import Screen from "../../components/Screen";
import ChapterList from "../../components/standards/ChapterList";
import RecordGate from "../../components/standards/RecordGate";
import StandardActionBar from "../../components/standards/StandardActionBar";
import StandardHeader from "../../components/standards/StandardHeader";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";

export default function StandardDetail({ route }) {
  const { standardId } = route.params;
  const canEdit = useSessionState((state) => selectCan(state, "edit_standards"));
  return (
    <RecordGate title="Standard" collection="standards" recordId={standardId}>
      {(standard) => (
        <Screen
          header={<StandardHeader standard={standard} canEdit={canEdit} />}
          footer={canEdit && <StandardActionBar standardId={standardId} />}
        >
          <ChapterList standardId={standardId} canEdit={canEdit} />
        </Screen>
      )}
    </RecordGate>
  );
}
