import { useState } from "react";
import { pasteSchema } from "../../domain/validation";
import Header from "../Header";
import { useSchemaForm } from "../hooks/useSchemaForm";
import SegmentedControl from "../SegmentedControl";
import { MATCH_BY_CODE } from "./ChapterField";
import FileFlow from "./FileFlow";
import PasteFlow from "./PasteFlow";
import { useFileImport } from "./useFileImport";

const MODES = [
  { value: "file", label: "File" },
  { value: "paste", label: "Paste" },
];

/** Switches between a file and a pasted list. It holds the state of both, so a switch loses none. */
export default function ImportFlow({
  title,
  blockedReason,
  standardId,
  chapterId = MATCH_BY_CODE,
}) {
  const [mode, setMode] = useState(chapterId === MATCH_BY_CODE ? "file" : "paste");
  const pasteForm = useSchemaForm(pasteSchema, { chapterId, text: "" });
  const fileImport = useFileImport();
  const modeControl = <SegmentedControl options={MODES} value={mode} onChange={setMode} />;

  if (mode === "paste") {
    return (
      <PasteFlow
        title={title}
        headerContent={modeControl}
        blockedReason={blockedReason}
        standardId={standardId}
        form={pasteForm}
      />
    );
  }
  return (
    <FileFlow
      header={
        <Header title={title} leading="close">
          {modeControl}
        </Header>
      }
      blockedReason={blockedReason}
      standardId={standardId}
      fileImport={fileImport}
      hasPastedText={pasteForm.getValues("text") !== ""}
    />
  );
}
