import { useEffect, useState } from "react";
import { getErrorMessage } from "../../lib/errorMessages";
import { formatCount, formatFileSize } from "../../lib/format";
import { useActions } from "../../store/hooks";
import AppText from "../AppText";
import Button from "../Button";
import Callout from "../Callout";
import ErrorText from "../ErrorText";
import RowContent from "../RowContent";

/** Loads what an archive would hold, and shows it above the button that calls `onDownload`. */
export default function ArchiveSummary({ standardId, chapterId, onDownload }) {
  const { getArchiveSummary } = useActions();
  const [{ summary, error }, setResult] = useState({});
  const isLoading = !summary && !error;

  useEffect(() => {
    if (!isLoading) return undefined;
    const controller = new AbortController();
    getArchiveSummary({ standardId, chapterId }, { signal: controller.signal }).then(
      (loadedSummary) => setResult({ summary: loadedSummary }),
      (loadError) => controller.signal.aborted || setResult({ error: loadError }),
    );
    return () => controller.abort();
  }, [getArchiveSummary, standardId, chapterId, isLoading]);

  if (isLoading) return <Button variant="secondary" label="Checking the size" isBusy />;
  if (error) {
    return (
      <>
        <ErrorText message={getErrorMessage(error)} />
        <Button variant="secondary" icon="refresh" label="Retry" onPress={() => setResult({})} />
      </>
    );
  }

  const { fileCount, missingFileCount, requirementCount, evidencedRequirementCount } = summary;
  if (evidencedRequirementCount === 0) {
    return (
      <Callout
        tone="neutral"
        title="No accepted evidence yet"
        message="Files are added to the archive once a reviewer accepts their task."
      />
    );
  }
  return (
    <>
      <RowContent
        title={formatCount(fileCount, "file")}
        subtitle={`For ${evidencedRequirementCount.toLocaleString("en")} of ${formatCount(requirementCount, "requirement")}`}
        trailing={<AppText variant="title">{formatFileSize(summary.sizeBytes)}</AppText>}
      />
      {missingFileCount > 0 && (
        <Callout
          tone="danger"
          icon="alert-outline"
          title={`${formatCount(missingFileCount, "file is", "files are")} missing from the server`}
          message="The archive's index names each missing file."
        />
      )}
      <Button icon="download-outline" label="Download archive" onPress={onDownload} />
    </>
  );
}
