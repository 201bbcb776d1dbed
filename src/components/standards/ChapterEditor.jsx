import { useState } from "react";
import { chapterSchema } from "../../domain/validation";
import { useActions } from "../../store/hooks";
import FormScreen from "../forms/FormScreen";
import { getNextFieldProps } from "../forms/nextFieldProps";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import CodeTextField from "./CodeTextField";

/** Edits `chapter`, or without one adds a chapter to the standard with `standardId`. */
export default function ChapterEditor({ title, blockedReason, standardId, chapter }) {
  const { createChapter, updateChapter } = useActions();
  const [original] = useState(chapter);
  const form = useSchemaForm(chapterSchema, {
    code: original?.code ?? "",
    title: original?.title ?? "",
  });
  const saveChapter = (values) =>
    original ? updateChapter(original.id, values, original) : createChapter(standardId, values);

  return (
    <FormScreen
      title={title}
      form={form}
      blockedReason={blockedReason}
      submitLabel={original ? "Save changes" : "Add chapter"}
      onSubmit={saveChapter}
    >
      <CodeTextField
        control={form.control}
        hint="Optional. New requirements whose codes start with it go into this chapter."
        {...getNextFieldProps(form, "title")}
      />
      <TextField control={form.control} name="title" label="Title" returnKeyType="go" />
    </FormScreen>
  );
}
