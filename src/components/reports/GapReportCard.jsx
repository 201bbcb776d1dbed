import { useActions } from "../../store/hooks";
import Button from "../Button";
import Card from "../Card";
import ErrorText from "../ErrorText";
import IconTile from "../IconTile";
import RowContent from "../RowContent";
import { useShareReport } from "./useShareReport";

export default function GapReportCard({ standardId }) {
  const { shareGapReport } = useActions();
  const { buttonProps, errorMessage } = useShareReport((options) =>
    shareGapReport(standardId, options),
  );
  return (
    <Card>
      <RowContent
        leading={<IconTile icon="file-excel-outline" tone="success" />}
        title="Gap report"
        subtitle="An Excel workbook: a summary by chapter, then each requirement with its status, tasks and due dates."
      />
      <ErrorText message={errorMessage} />
      <Button icon="share-variant-outline" label="Share gap report" {...buttonProps} />
    </Card>
  );
}
