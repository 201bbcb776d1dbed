import { useNavigation } from "@react-navigation/native";
import { useSessionState } from "../../store/hooks";
import { selectToday } from "../../store/selectors/records";
import Header from "../Header";
import HeaderSummary from "../HeaderSummary";
import TrainingRecordDialog from "../reports/TrainingRecordDialog";
import { useReportActions } from "../reports/useReportActions";
import DeleteSessionDialog from "./DeleteSessionDialog";
import { formatSessionSubtitle } from "./sessionText";

/** The header of a session's screen and, with `canEdit`, its menu. */
export default function SessionHeader({ session, canEdit, onOpenDialog }) {
  const navigation = useNavigation();
  const today = useSessionState(selectToday);
  const actions = useReportActions({ text: "Share", label: "Share training record" }, () =>
    onOpenDialog(TrainingRecordDialog),
  );
  const menuItems = [
    {
      label: "Edit session",
      icon: "pencil-outline",
      onPress: () => navigation.navigate("TrainingForm", { sessionId: session.id }),
    },
    {
      label: "Delete session",
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: () => onOpenDialog(DeleteSessionDialog, { onDeleted: navigation.goBack }),
    },
  ];
  return (
    <Header title="Training" actions={actions} menuItems={canEdit ? menuItems : []}>
      <HeaderSummary title={session.topic} subtitle={formatSessionSubtitle(session, today)} />
    </Header>
  );
}
