import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { createImportBody, isLayoutRow, planImport } from "../../domain/importPlan";
import { exceedsImportSize } from "../../domain/pasteParser";
import { AppError } from "../../lib/AppError";
import { getErrorMessage } from "../../lib/errorMessages";
import { formatCount } from "../../lib/format";
import { useActions, useServices, useSessionState } from "../../store/hooks";
import {
  selectStandardChapters,
  selectStandardRequirements,
} from "../../store/selectors/requirements";
import BottomBar from "../BottomBar";
import Button from "../Button";
import ErrorText from "../ErrorText";
import BlockedFormBar from "../forms/BlockedFormBar";
import DiscardGuard from "../forms/DiscardGuard";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useToasts } from "../hooks/useToasts";
import Screen from "../Screen";
import ImportPlanList from "./ImportPlanList";

function getHint({ entries, counts }, problems) {
  if (entries.length === 0) return "No row has both a code and a text.";
  if (counts.keep === entries.length) return "These requirements are already in the standard.";
  const leftOutCount = problems.filter((problem) => !isLayoutRow(problem)).length;
  const parts = [
    leftOutCount > 0 && `${formatCount(leftOutCount, "row")} left out`,
    counts.keep > 0 && `${formatCount(counts.keep, "row")} unchanged`,
  ];
  return parts.filter(Boolean).join(" · ");
}

/**
 * Shows what importing `source` (`{rows, problems, chosenChapterId}`) does to a standard, and stores
 * it on confirmation.
 * - `summary`: shown above the counts.
 * - `editLabel` and `onEdit`: the action when there is nothing to import.
 * - `onBack`: runs in place of leaving the screen.
 * - `hasUnsavedInput`: asks before leaving the screen without importing.
 * - `blockedReason`: see FormScreen.
 */
export default function ImportPreview({
  header,
  standardId,
  source,
  summary,
  editLabel,
  onEdit,
  onBack,
  hasUnsavedInput = false,
  blockedReason,
}) {
  const { rows, problems, chosenChapterId } = source;
  const navigation = useNavigation();
  const { createId } = useServices();
  const { importRequirements } = useActions();
  const { showSuccess } = useToasts();
  const chapters = useSessionState((state) => selectStandardChapters(state, standardId));
  const requirements = useSessionState((state) => selectStandardRequirements(state, standardId));
  const [error, setError] = useState(null);
  const [isImported, setIsImported] = useState(false);
  // The confirmed plan stays on screen; a live one would show every row as unchanged once stored.
  const [confirmedPlan, setConfirmedPlan] = useState(null);
  const plan = useMemo(
    () => confirmedPlan ?? planImport({ rows, chapters, requirements, chosenChapterId }),
    [confirmedPlan, rows, chapters, requirements, chosenChapterId],
  );
  const changeCount = plan.counts.create + plan.counts.update;

  const [confirmImport] = useAsyncAction(
    async () => {
      setError(null);
      setConfirmedPlan(plan);
      const body = createImportBody(plan, createId);
      if (exceedsImportSize(JSON.stringify(body))) throw new AppError("import_too_large");
      await importRequirements(standardId, body);
      showSuccess(`Imported ${formatCount(changeCount, "requirement")}.`);
      setIsImported(true);
    },
    {
      onError(importError) {
        setConfirmedPlan(null);
        setError(importError);
      },
    },
  );

  usePreventRemove(Boolean(onBack) && !isImported, () => confirmedPlan === null && onBack());
  useEffect(() => {
    if (isImported) navigation.goBack();
  }, [isImported, navigation]);

  const footer = blockedReason ? (
    <BlockedFormBar reason={blockedReason} />
  ) : (
    <BottomBar hint={getHint(plan, problems)}>
      <ErrorText message={error && getErrorMessage(error)} />
      {changeCount > 0 ? (
        <Button
          label={`Import ${formatCount(changeCount, "requirement")}`}
          isBusy={confirmedPlan !== null}
          onPress={() => confirmImport()}
        />
      ) : (
        <Button label={editLabel} onPress={onEdit} />
      )}
    </BottomBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <ImportPlanList plan={plan} problems={problems} summary={summary} />
      <DiscardGuard isActive={hasUnsavedInput && !isImported} />
    </Screen>
  );
}
