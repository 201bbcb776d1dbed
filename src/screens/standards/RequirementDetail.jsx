import { useState } from "react";
import { useBlockedReason } from "../../components/hooks/useBlockedReason";
import RecordGate from "../../components/RecordGate";
import Screen from "../../components/Screen";
import NotApplicableDialog from "../../components/standards/NotApplicableDialog";
import RequirementActionBar from "../../components/standards/RequirementActionBar";
import RequirementContent from "../../components/standards/RequirementContent";
import RequirementHeader from "../../components/standards/RequirementHeader";
import { useActions, useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectRequirementsById } from "../../store/selectors/records";

const TITLE = "Requirement";

export default function RequirementDetail({ route }) {
  const { requirementId } = route.params;
  const { updateRequirement } = useActions();
  const canEdit = useSessionState((state) => selectCan(state, "edit_standards"));
  const isDeleted = useSessionState((state) => !selectRequirementsById(state).has(requirementId));
  const blockedReason = useBlockedReason("edit_standards", isDeleted && "requirement");
  // The record as it was when the dialog opened, so that a typed reason outlives a deletion.
  const [original, setOriginal] = useState(null);

  function renderScreen(requirement) {
    const openReasonDialog = () => setOriginal(requirement);
    const header = (
      <RequirementHeader
        title={TITLE}
        requirement={requirement}
        canEdit={canEdit}
        onMarkNotApplicable={openReasonDialog}
      />
    );
    const footer = canEdit && (
      <RequirementActionBar requirement={requirement} onEditReason={openReasonDialog} />
    );
    return (
      <Screen header={header} footer={footer}>
        <RequirementContent requirement={requirement} />
      </Screen>
    );
  }

  return (
    <>
      <RecordGate title={TITLE} collection="requirements" recordId={requirementId}>
        {renderScreen}
      </RecordGate>
      {original && (
        <NotApplicableDialog
          initialReason={original.notApplicableReason}
          blockedReason={blockedReason}
          onSubmit={(values) => updateRequirement(requirementId, values, original)}
          onDismiss={() => setOriginal(null)}
        />
      )}
    </>
  );
}
