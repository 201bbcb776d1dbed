import { useMemo } from "react";
import { useSelection } from "../../components/hooks/useSelection";
import Screen from "../../components/Screen";
import SelectionHeader from "../../components/SelectionHeader";
import ChapterList from "../../components/standards/ChapterList";
import RecordGate from "../../components/RecordGate";
import RequirementFilters from "../../components/standards/RequirementFilters";
import RequirementSelectionBar from "../../components/standards/RequirementSelectionBar";
import StandardActionBar from "../../components/standards/StandardActionBar";
import StandardHeader from "../../components/standards/StandardHeader";
import { useRequirementSearch } from "../../components/standards/useRequirementSearch";
import { getAssignableIds } from "../../domain/requirementLists";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectCountWithoutTask } from "../../store/selectors/requirements";

export default function StandardDetail({ route }) {
  const { standardId } = route.params;
  const canEdit = useSessionState((state) => selectCan(state, "edit_standards"));
  const canAddTasks = useSessionState((state) => selectCan(state, "edit_tasks"));
  const search = useRequirementSearch(standardId);
  const { sections } = search;
  const requirements = useMemo(() => sections.flatMap((item) => item.requirements), [sections]);
  const countWithoutTask = useSessionState((state) => selectCountWithoutTask(state, requirements));
  const selection = useSelection(canAddTasks && requirements.length > 0);
  const selectedRequirements = useMemo(
    () => requirements.filter(({ id, applicable }) => applicable && selection.selectedIds?.has(id)),
    [requirements, selection],
  );

  const selectionHeader = selection.isActive && (
    <SelectionHeader
      selection={selection}
      selectedCount={selectedRequirements.length}
      matchingIds={sections.flatMap(({ matches }) => getAssignableIds(matches))}
    />
  );
  const footer = selection.isActive ? (
    <RequirementSelectionBar
      selection={selection}
      selectedRequirements={selectedRequirements}
      countWithoutTask={countWithoutTask}
    />
  ) : (
    canEdit && (
      <StandardActionBar
        standardId={standardId}
        onAssign={countWithoutTask > 0 && selection.start}
      />
    )
  );

  return (
    <RecordGate title="Standard" collection="standards" recordId={standardId}>
      {(standard) => (
        <Screen
          header={selectionHeader || <StandardHeader standard={standard} canEdit={canEdit} />}
          footer={footer}
        >
          {requirements.length > 0 && <RequirementFilters search={search} selection={selection} />}
          <ChapterList search={search} selection={selection} canEdit={canEdit} />
        </Screen>
      )}
    </RecordGate>
  );
}
