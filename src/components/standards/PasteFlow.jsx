import { useState } from "react";
import { parsePastedList } from "../../domain/pasteParser";
import { AppError } from "../../lib/AppError";
import { useSessionState } from "../../store/hooks";
import { selectStandardChapters } from "../../store/selectors/requirements";
import { styles } from "../../styles/components/standards/PasteFlow.styles";
import Callout from "../Callout";
import FormScreen from "../forms/FormScreen";
import TextField from "../forms/TextField";
import Header from "../Header";
import ChapterField from "./ChapterField";
import ImportPreview from "./ImportPreview";

const EXAMPLE = "4.1 | Fridges are checked twice a day.\n4.2 | Expired stock is removed.";

// Parsing on submit, not on each keystroke, keeps the input responsive with a long list.
function parseValues({ text, chapterId }) {
  const { rows, problems, hasExtraColumns, errorCode } = parsePastedList(text);
  if (errorCode) throw new AppError(errorCode);
  return { rows, problems, hasExtraColumns, chosenChapterId: chapterId };
}

/** Takes a pasted list in `form`, whose schema is pasteSchema, and then previews it. */
export default function PasteFlow({ title, headerContent, blockedReason, standardId, form }) {
  const chapters = useSessionState((state) => selectStandardChapters(state, standardId));
  const [source, setSource] = useState(null);

  // A blocked import returns to the form, where the text can be copied.
  if (source && !blockedReason) {
    const editList = () => setSource(null);
    return (
      <ImportPreview
        header={<Header title="Check and import" />}
        standardId={standardId}
        source={source}
        summary={
          source.hasExtraColumns && (
            <Callout
              tone="info"
              message="The first two columns are read as the code and the text, and the others are left out. To choose columns, import the file instead."
            />
          )
        }
        editLabel="Edit the list"
        onEdit={editList}
        onBack={editList}
      />
    );
  }
  return (
    <FormScreen
      title={title}
      headerContent={headerContent}
      form={form}
      blockedReason={blockedReason}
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
        hint="One on each line, as “code | text”. Rows copied from Excel and Markdown tables work too, with the code first and the text second. A code that is already here gets the new text and keeps its tasks."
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
