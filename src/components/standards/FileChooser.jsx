import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from "../../domain/limits";
import { getErrorMessage } from "../../lib/errorMessages";
import { formatCount, formatFileSize } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectIsOnline } from "../../store/selectors/sync";
import BottomBar from "../BottomBar";
import Button from "../Button";
import Callout from "../Callout";
import EmptyState from "../EmptyState";
import BlockedFormBar from "../forms/BlockedFormBar";
import DiscardGuard from "../forms/DiscardGuard";
import Screen from "../Screen";
import ScrollContent from "../ScrollContent";
import Skeleton from "../Skeleton";
import ImportFileCard from "./ImportFileCard";

const TRANSIENT_ERROR_CODES = [
  "network_error",
  "unavailable",
  "storage_unavailable",
  "internal_error",
];
const LIMITS_HINT = `Up to ${formatFileSize(MAX_IMPORT_BYTES)} and ${formatCount(MAX_IMPORT_ROW_COUNT, "requirement")}`;

/** A file import before it has a preview: no file yet, reading, or refused. See FileFlow. */
export default function FileChooser({ header, blockedReason, fileImport, hasPastedText }) {
  const { file, error, chooseFile, retry } = fileImport;
  const isOnline = useSessionState(selectIsOnline);
  const isReading = file !== null && error === null;

  const footer = blockedReason ? (
    <BlockedFormBar reason={blockedReason} />
  ) : (
    <BottomBar hint={LIMITS_HINT}>
      <Button
        label={error ? "Choose another file" : "Choose a file"}
        icon="folder-open-outline"
        isBusy={isReading}
        onPress={chooseFile}
      />
    </BottomBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        {!file && !isOnline && (
          <Callout
            icon="cloud-off-outline"
            title="Reading a file needs a connection"
            message="Paste works without one: copy the code and text columns from your spreadsheet."
          />
        )}
        {file ? (
          <ImportFileCard
            file={file}
            subtitle={isReading ? "Reading the file…" : formatFileSize(file.sizeBytes)}
            hasFailed={!isReading}
          />
        ) : (
          <EmptyState
            icon="file-excel"
            tone="success"
            title="Use the spreadsheet you have"
            message="Choose an Excel (.xlsx), CSV or TSV file. Tickmark finds the codes, the text and the chapters, and you check them before anything is added."
          />
        )}
        {isReading && <Skeleton />}
        {error && (
          <Callout
            tone="danger"
            icon="alert-circle-outline"
            title="This file wasn't read"
            message={getErrorMessage(error)}
            action={
              TRANSIENT_ERROR_CODES.includes(error.code)
                ? { label: "Retry", icon: "refresh", onPress: retry }
                : undefined
            }
          />
        )}
      </ScrollContent>
      <DiscardGuard isActive={hasPastedText} />
    </Screen>
  );
}
