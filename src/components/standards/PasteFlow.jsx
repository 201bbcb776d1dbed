import { useState } from "react";
import { parsePastedList } from "../../domain/pasteParser";
import { pasteSchema } from "../../domain/validation";
import { AppError } from "../../lib/AppError";
import { useSessionState } from "../../store/hooks";
import { selectStandardChapters } from "../../store/selectors/requirements";
import { styles } from "../../styles/components/standards/PasteFlow.styles";
import FormScreen from "../forms/FormScreen";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import ChapterField, { MATCH_BY_CODE } from "./ChapterField";
import ImportPreview from "./ImportPreview";

const EXAMPLE = "4.1 | Fridges are checked twice a day.\n4.2 | Expired stock is removed.";

// Parsing on submit, not on each keystroke, keeps the input responsive with a long list.
function parseValues({ text, chapterId }) {
  const { rows, problems, errorCode } = parsePastedList(text);
  if (errorCode) throw new AppError(errorCode);
  return { rows, problems, chosenChapterId: chapterId };
}

/** Takes a pasted list and then previews it. The form's values outlive the preview. */
export default function PasteFlow({ title, standardId, chapterId = MATCH_BY_CODE }) {
  const chapters = useSessionState((state) => selectStandardChapters(state, standardId));
  const form = useSchemaForm(pasteSchema, { chapterId, text: "" });
  const [source, setSource] = useState(null);

  if (source) {
    return <ImportPreview standardId={standardId} source={source} onEdit={() => setSource(null)} />;
  }
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Preview"
      onSubmit={parseValues}
      onSaved={setSource}
      fieldByErrorCode={{ import_too_large: "text", too_many_rows: "text" }}
    >
      <ChapterField control={form.control} chapters={chapters} />
      <TextField
        control={form.control}
        name="text"
        label="Requirements"
        hint="One on each line, as “code | text”. Two columns copied from a spreadsheet work too. A code that is already here gets the new text and keeps its tasks."
        placeholder={EXAMPLE}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
      />
    </FormScreen>
  );
}
