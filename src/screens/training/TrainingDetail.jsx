import { useState } from "react";
import MissingRecordScreen from "../../components/MissingRecordScreen";
import Screen from "../../components/Screen";
import FeedbackBar from "../../components/training/FeedbackBar";
import FeedbackDialog from "../../components/training/FeedbackDialog";
import SessionContent from "../../components/training/SessionContent";
import SessionHeader from "../../components/training/SessionHeader";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectTrainingSessionsById } from "../../store/selectors/training";

export default function TrainingDetail({ route }) {
  const { sessionId } = route.params;
  const session = useSessionState((state) => selectTrainingSessionsById(state).get(sessionId));
  const canEdit = useSessionState((state) => selectCan(state, "edit_training"));
  // A dialog keeps the session as it was when it opened, so typed text outlives a deletion.
  const [dialog, setDialog] = useState(null);
  const openDialog = (Component, props) => setDialog({ Component, props: { session, ...props } });

  return (
    <>
      {session ? (
        <Screen
          header={<SessionHeader session={session} canEdit={canEdit} onOpenDialog={openDialog} />}
          footer={<FeedbackBar session={session} onPress={() => openDialog(FeedbackDialog)} />}
        >
          <SessionContent session={session} canEdit={canEdit} onOpenDialog={openDialog} />
        </Screen>
      ) : (
        <MissingRecordScreen title="Training" recordName="session" recordId={sessionId} />
      )}
      {dialog && <dialog.Component {...dialog.props} onDismiss={() => setDialog(null)} />}
    </>
  );
}
