import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useActions, useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import ConfirmDialog from "../ConfirmDialog";
import Header from "../Header";
import { formatFindingName } from "./auditText";
import { useCanRecord } from "./useCanRecord";

/** The name of `finding` and, while its audit is not closed, its menu. */
export default function FindingHeader({ finding }) {
  const { id: findingId, auditId, requirementCode, correctiveTaskId } = finding;
  const navigation = useNavigation();
  const { deleteFinding } = useActions();
  const canRecord = useCanRecord(auditId);
  const canDelete = useSessionState((state) => selectCan(state, "edit_audits")) && canRecord;
  const [isDeleting, setIsDeleting] = useState(false);
  const taskNote = correctiveTaskId ? " Its corrective task is kept." : "";

  const menuItems = [
    canRecord && {
      label: "Edit finding",
      icon: "pencil-outline",
      onPress: () => navigation.navigate("FindingForm", { auditId, findingId }),
    },
    canDelete && {
      label: "Delete finding",
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ].filter(Boolean);
  return (
    <>
      <Header title={formatFindingName(finding)} menuItems={menuItems} />
      {isDeleting && (
        <ConfirmDialog
          title="Delete this finding?"
          message={`The finding on ${requirementCode} will be deleted for everyone.${taskNote} This can't be undone.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteFinding(findingId).then(navigation.goBack)}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
