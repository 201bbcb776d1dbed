import { useMemo, useState } from "react";
import Button from "../Button";
import ColumnsDialog from "./ColumnsDialog";
import FileChooser from "./FileChooser";
import ImportFileCard from "./ImportFileCard";
import ImportPreview from "./ImportPreview";
import { describeChoices } from "./importChoices";

/**
 * Takes a file and then previews it. `fileImport`: see useFileImport. With `hasPastedText`, leaving
 * asks first.
 */
export default function FileFlow({ header, standardId, fileImport, hasPastedText, blockedReason }) {
  const { file, preview, chooseFile, changeChoices } = fileImport;
  const [isChanging, setIsChanging] = useState(false);
  const source = useMemo(
    () => preview && { rows: preview.rows, problems: preview.rowErrors },
    [preview],
  );
  if (!source) {
    return (
      <FileChooser
        header={header}
        blockedReason={blockedReason}
        fileImport={fileImport}
        hasPastedText={hasPastedText}
      />
    );
  }

  const openDialog = () => setIsChanging(true);
  const changeButton = (
    <Button
      variant="link"
      label="Change"
      accessibilityLabel="Change file or columns"
      onPress={openDialog}
    />
  );
  return (
    <>
      <ImportPreview
        header={header}
        standardId={standardId}
        source={source}
        blockedReason={blockedReason}
        summary={
          <ImportFileCard file={file} subtitle={describeChoices(preview)} trailing={changeButton} />
        }
        editLabel="Change the columns"
        onEdit={openDialog}
        hasUnsavedInput={hasPastedText}
      />
      {isChanging && (
        <ColumnsDialog
          preview={preview}
          onSubmit={changeChoices}
          onChooseFile={chooseFile}
          onDismiss={() => setIsChanging(false)}
        />
      )}
    </>
  );
}
