import { useState } from "react";
import { createChapterResolver } from "../../domain/chapters";
import { requirementSchema } from "../../domain/validation";
import { useActions, useSessionState } from "../../store/hooks";
import { selectStandardChapters } from "../../store/selectors/requirements";
import FormScreen from "../forms/FormScreen";
import { getNextFieldProps } from "../forms/nextFieldProps";
import TextField from "../forms/TextField";
import { useDraftForm } from "../hooks/useDraftForm";
import { useToasts } from "../hooks/useToasts";
import ChapterField, { MATCH_BY_CODE, MATCH_BY_CODE_OPTION } from "./ChapterField";
import CodeTextField from "./CodeTextField";

/** Edits `requirement`, or without one adds a requirement, by default to `chapterId`. */
export default function RequirementEditor({
  title,
  blockedReason,
  standardId,
  chapterId,
  requirement,
}) {
  const { createChapter, createRequirement, updateRequirement } = useActions();
  const { showSuccess } = useToasts();
  const chapters = useSessionState((state) => selectStandardChapters(state, standardId));
  const [original] = useState(requirement);
  const initialValues = {
    chapterId: original?.chapterId ?? chapterId ?? MATCH_BY_CODE,
    code: original?.code ?? "",
    text: original?.text ?? "",
  };
  const { form, draft, originalValues } = useDraftForm(requirementSchema, initialValues, {
    draftName: `requirement/${original?.id ?? `new/${chapterId ?? standardId}`}`,
    isValidIdByField: {
      chapterId: (id) => id === MATCH_BY_CODE || chapters.some((chapter) => chapter.id === id),
    },
  });

  async function addRequirement(values) {
    const chapter = createChapterResolver(chapters, values.chapterId)(values.code);
    await createRequirement(chapter.id ?? (await createChapter(standardId, chapter)), values);
    showSuccess(`Added to ${chapter.title}.`);
  }

  const saveChanges = (values) => updateRequirement(original.id, values, originalValues);
  return (
    <FormScreen
      title={title}
      form={form}
      draft={draft}
      blockedReason={blockedReason}
      submitLabel={original ? "Save changes" : "Add requirement"}
      onSubmit={original ? saveChanges : addRequirement}
    >
      <CodeTextField
        control={form.control}
        hint="As in the standard, such as 4.1 or MOM.3.a."
        {...getNextFieldProps(form, "text")}
      />
      <TextField
        control={form.control}
        name="text"
        label="Text"
        placeholder="What has to be in place?"
        multiline
      />
      <ChapterField
        control={form.control}
        chapters={chapters}
        firstOption={original ? null : MATCH_BY_CODE_OPTION}
      />
    </FormScreen>
  );
}
