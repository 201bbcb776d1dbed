import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { standardSchema } from "../../domain/validation";
import { useActions } from "../../store/hooks";
import FormScreen from "../forms/FormScreen";
import { useSchemaForm } from "../hooks/useSchemaForm";
import OutlinePreview from "./OutlinePreview";
import StandardFields from "./StandardFields";
import TemplatePicker from "./TemplatePicker";

const EMPTY_VALUES = { code: "", title: "", version: "" };

/** Adds a standard, and then opens it. */
export default function StandardCreateForm() {
  const navigation = useNavigation();
  const { createStandard } = useActions();
  const [{ template, outline }, setSelection] = useState({ template: "custom" });
  const form = useSchemaForm(standardSchema, EMPTY_VALUES);

  function selectTemplate(nextTemplate, nextOutline) {
    for (const name of Object.keys(EMPTY_VALUES)) {
      const value = form.getValues(name);
      const isUserInput = value !== "" && value !== outline?.[name];
      if (!isUserInput) form.resetField(name, { defaultValue: nextOutline?.[name] ?? "" });
    }
    setSelection({ template: nextTemplate, outline: nextOutline });
  }

  return (
    <FormScreen
      title="New standard"
      form={form}
      submitLabel="Add standard"
      onSubmit={(values) => createStandard({ ...values, template, chapters: outline?.chapters })}
      onSaved={(standardId) => navigation.replace("StandardDetail", { standardId })}
    >
      <TemplatePicker template={template} outline={outline} onChange={selectTemplate} />
      <StandardFields control={form.control} />
      {outline && <OutlinePreview chapters={outline.chapters} />}
    </FormScreen>
  );
}
