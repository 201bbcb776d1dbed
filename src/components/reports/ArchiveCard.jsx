import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useSessionState } from "../../store/hooks";
import { selectStandardChapters } from "../../store/selectors/requirements";
import Button from "../Button";
import Card from "../Card";
import IconTile from "../IconTile";
import RowContent from "../RowContent";
import ChapterField from "../standards/ChapterField";
import ArchiveDialog from "./ArchiveDialog";
import ArchiveSummary from "./ArchiveSummary";

const WHOLE_STANDARD_OPTION = { value: "", label: "All chapters" };

/** Chooses the chapters of an evidence archive, shows its size and starts its download. */
export default function ArchiveCard({ standardId }) {
  const chapters = useSessionState((state) => selectStandardChapters(state, standardId));
  const isConnected = useSessionState((state) => state.isConnected);
  const { control } = useForm({ defaultValues: { chapterId: WHOLE_STANDARD_OPTION.value } });
  const chapterId = useWatch({ control, name: "chapterId" }) || undefined;
  const [downloadScope, setDownloadScope] = useState(null);

  return (
    <Card>
      <RowContent
        leading={<IconTile icon="folder-zip-outline" tone="accent" />}
        title="Evidence archive"
        subtitle="A ZIP file of accepted evidence, with an index of who uploaded and accepted each file."
      />
      <ChapterField control={control} chapters={chapters} firstOption={WHOLE_STANDARD_OPTION} />
      {isConnected ? (
        <ArchiveSummary
          key={chapterId}
          standardId={standardId}
          chapterId={chapterId}
          onDownload={() => setDownloadScope({ standardId, chapterId })}
        />
      ) : (
        <Button icon="download-outline" label="Download archive" isDisabled />
      )}
      {downloadScope && (
        <ArchiveDialog scope={downloadScope} onDismiss={() => setDownloadScope(null)} />
      )}
    </Card>
  );
}
