import Card from "../Card";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** The picked `file`. `hasFailed` marks one that could not be read. */
export default function ImportFileCard({ file, subtitle, trailing, hasFailed = false }) {
  const appearance = hasFailed
    ? { icon: "file-alert-outline", tone: "danger" }
    : { icon: "file-excel", tone: "success" };
  return (
    <Card>
      <RowContent
        leading={<IconTile {...appearance} />}
        title={file.fileName}
        subtitle={subtitle}
        trailing={trailing}
      />
    </Card>
  );
}
