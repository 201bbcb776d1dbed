import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Dialog from "../Dialog";
import ErrorText from "../ErrorText";
import IconTile from "../IconTile";
import RowContent from "../RowContent";
import ReportNotices from "./ReportNotices";
import { useShareReport } from "./useShareReport";

/** Describes a PDF by its `subject` and `contents`, and closes after `onShare({signal})`. */
export default function ReportDialog({
  title,
  subject,
  contents,
  unsentCount,
  onShare,
  onDismiss,
  children,
}) {
  const { buttonProps, errorMessage } = useShareReport(async (options) => {
    await onShare(options);
    if (!options.signal.aborted) onDismiss();
  });
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Cancel" onPress={onDismiss} />
      <Button label="Share PDF" {...buttonProps} />
    </ButtonRow>
  );
  return (
    <Dialog title={title} footer={footer} onDismiss={onDismiss}>
      <RowContent
        leading={<IconTile icon="file-pdf-box" tone="danger" />}
        title={subject}
        subtitle={contents}
      />
      {children}
      <ReportNotices unsentCount={unsentCount} />
      <ErrorText message={errorMessage} />
    </Dialog>
  );
}
