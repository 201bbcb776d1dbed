import { useMemo, useState } from "react";
import { getAssignableIds } from "../../domain/requirementLists";
import { findStarter } from "../../domain/standardTemplates";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectCountWithoutTask } from "../../store/selectors/requirements";
import FloatingButton from "../FloatingButton";
import { useSelection } from "../hooks/useSelection";
import Screen from "../Screen";
import SelectionHeader from "../SelectionHeader";
import ChapterList from "./ChapterList";
import FirstRequirementsBar from "./FirstRequirementsBar";
import NoRequirementsState from "./NoRequirementsState";
import RequirementFilters from "./RequirementFilters";
import RequirementSelectionBar from "./RequirementSelectionBar";
import StandardHeader from "./StandardHeader";
import StarterDialog from "./StarterDialog";
import { useRequirementSearch } from "./useRequirementSearch";

/**
 * The chapters and requirements of `standard`. The main action is to import, then to assign.
 * `isAssigning` opens it in selection mode. `onMarkNotApplicable` gets `{requirements, onSaved}`.
 */
export default function StandardScreen({ standard, isAssigning, onMarkNotApplicable }) {
  const standardId = standard.id;
  const canEdit = useSessionState((state) => selectCan(state, "edit_standards"));
  const canAddTasks = useSessionState((state) => selectCan(state, "edit_tasks"));
  const search = useRequirementSearch(standardId);
  const { sections } = search;
  const requirements = useMemo(() => sections.flatMap((item) => item.requirements), [sections]);
  const isEmpty = requirements.length === 0;

  const countWithoutTask = useSessionState((state) => selectCountWithoutTask(state, requirements));
  const selection = useSelection(canAddTasks && !isEmpty, isAssigning);
  const selectedRequirements = useMemo(
    () => requirements.filter(({ id, applicable }) => applicable && selection.selectedIds?.has(id)),
    [requirements, selection],
  );
  // Above an open keyboard, the button would cover the few visible search results.
  const hasAssignButton =
    selection.isAllowed && !selection.isActive && countWithoutTask > 0 && search.query === "";

  const starter = useMemo(() => findStarter(standard, requirements), [standard, requirements]);
  const [offeredStarter, setOfferedStarter] = useState(null);
  const offerStarter = canEdit && starter ? () => setOfferedStarter(starter) : undefined;

  const header = selection.isActive ? (
    <SelectionHeader
      selection={selection}
      selectedCount={selectedRequirements.length}
      matchingIds={sections.flatMap(({ matches }) => getAssignableIds(matches))}
    />
  ) : (
    <StandardHeader standard={standard} canEdit={canEdit} onAddStarter={offerStarter} />
  );
  const footer = selection.isActive ? (
    <RequirementSelectionBar
      selection={selection}
      selectedRequirements={selectedRequirements}
      countWithoutTask={countWithoutTask}
      onMarkNotApplicable={() =>
        onMarkNotApplicable({ requirements: selectedRequirements, onSaved: selection.stop })
      }
    />
  ) : (
    canEdit && isEmpty && <FirstRequirementsBar standardId={standardId} />
  );

  return (
    <Screen header={header} footer={footer}>
      {!isEmpty && <RequirementFilters search={search} selection={selection} />}
      <ChapterList
        standardId={standardId}
        search={search}
        selection={selection}
        canEdit={canEdit}
        hasFloatingButton={hasAssignButton}
        emptyState={
          isEmpty && <NoRequirementsState canEdit={canEdit} onAddStarter={offerStarter} />
        }
      />
      {hasAssignButton && (
        <FloatingButton
          label="Assign tasks"
          icon="account-check-outline"
          onPress={selection.start}
        />
      )}
      {offeredStarter && (
        <StarterDialog
          standardId={standardId}
          starter={offeredStarter}
          onDismiss={() => setOfferedStarter(null)}
        />
      )}
    </Screen>
  );
}
