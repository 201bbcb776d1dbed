import { getErrorMessage } from "../../lib/errorMessages";
import { formatFileSize } from "../../lib/format";
import AppText from "../AppText";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Dialog from "../Dialog";
import ErrorText from "../ErrorText";
import IconTile from "../IconTile";
import ProgressBar from "../ProgressBar";
import RowContent from "../RowContent";
import { useArchiveDownload } from "./useArchiveDownload";

function formatProgress(progress) {
  if (!progress) return "Starting…";
  return `${formatFileSize(progress.receivedBytes)} of ${formatFileSize(progress.totalBytes)}`;
}

/** Downloads and shares the archive of `scope`. Closing it cancels that and deletes the file. */
export default function ArchiveDialog({ scope, onDismiss }) {
  const { progress, archive, error, share, retry } = useArchiveDownload(scope);
  const isDownloading = !archive && !error;

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={archive ? "Done" : "Cancel"} onPress={onDismiss} />
      {archive && <Button label="Share again" onPress={share} />}
      {!archive && error && <Button label="Retry" onPress={retry} />}
    </ButtonRow>
  );
  // A touch on the backdrop must not end a long download.
  return (
    <Dialog
      title="Evidence archive"
      footer={footer}
      onDismiss={isDownloading ? undefined : onDismiss}
    >
      {isDownloading && (
        <>
          <AppText variant="row">{formatProgress(progress)}</AppText>
          <ProgressBar
            label="Downloading the archive"
            progress={progress ? progress.receivedBytes / progress.totalBytes : 0}
          />
          <AppText variant="secondary">Keep Tickmark open until the download finishes.</AppText>
        </>
      )}
      {archive && (
        <RowContent
          leading={<IconTile icon="check" tone="success" isRound />}
          title="Downloaded"
          subtitle="Tap Done once you have saved or sent it. Tickmark then deletes its own copy."
        />
      )}
      <ErrorText message={error && getErrorMessage(error)} />
    </Dialog>
  );
}
