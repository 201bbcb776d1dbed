import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { isClosed } from "../../domain/audits";
import { formatCount } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectAuditFindings } from "../../store/selectors/audits";
import { selectCan } from "../../store/selectors/organisations";
import ConfirmDialog from "../ConfirmDialog";
import Header from "../Header";
import HeaderSummary from "../HeaderSummary";
import AuditReportDialog from "../reports/AuditReportDialog";
import { useReportActions } from "../reports/useReportActions";
import { useAuditSubtitle } from "./useAuditSubtitle";

function formatDeletionMessage(audit, findings) {
  const parts =
    findings.length > 0
      ? `its meetings, checklist and ${formatCount(findings.length, "finding")}`
      : "its meetings and checklist";
  const taskNote = findings.some(({ correctiveTaskId }) => correctiveTaskId)
    ? " Its corrective tasks are kept."
    : "";
  return `“${audit.title}” will be deleted for everyone, with ${parts}.${taskNote} This can't be undone.`;
}

/** The title and subtitle of `audit`, and its menu if the user may edit it. */
export default function AuditHeader({ audit }) {
  const navigation = useNavigation();
  const { deleteAudit } = useActions();
  const canEdit = useSessionState((state) => selectCan(state, "edit_audits")) && !isClosed(audit);
  const findings = useSessionState((state) => selectAuditFindings(state, audit.id));
  const subtitle = useAuditSubtitle(audit);
  const [isDeleting, setIsDeleting] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const actions = useReportActions({ text: "Report", label: "Audit report" }, () =>
    setIsReporting(true),
  );

  const menuItems = [
    {
      label: "Edit audit",
      icon: "pencil-outline",
      onPress: () => navigation.navigate("AuditForm", { auditId: audit.id }),
    },
    {
      label: "Delete audit",
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];
  return (
    <Header title="Audit" actions={actions} menuItems={canEdit ? menuItems : []}>
      <HeaderSummary title={audit.title} subtitle={subtitle} />
      {isReporting && <AuditReportDialog audit={audit} onDismiss={() => setIsReporting(false)} />}
      {isDeleting && (
        <ConfirmDialog
          title="Delete this audit?"
          message={formatDeletionMessage(audit, findings)}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteAudit(audit.id).then(navigation.goBack)}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </Header>
  );
}
