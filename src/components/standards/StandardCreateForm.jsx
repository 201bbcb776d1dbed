import { useState } from "react";
import { getStarterRequirements, getStarterTitle } from "../../domain/standardTemplates";
import { standardSchema } from "../../domain/validation";
import { useActions } from "../../store/hooks";
import FormScreen from "../forms/FormScreen";
import { useBlockedReason } from "../hooks/useBlockedReason";
import { useReplaceScreen } from "../hooks/useReplaceScreen";
import { useSchemaForm } from "../hooks/useSchemaForm";
import OutlinePreview from "./OutlinePreview";
import StandardFields from "./StandardFields";
import StarterOption from "./StarterOption";
import TemplatePicker from "./TemplatePicker";

const EMPTY_VALUES = { code: "", title: "", version: "" };

function getDefaultValues({ outline, hasStarter }) {
  if (!outline) return EMPTY_VALUES;
  return hasStarter ? { ...outline, title: getStarterTitle(outline.title) } : outline;
}

/** Adds a standard, and then opens it. */
export default function StandardCreateForm() {
  const replaceScreen = useReplaceScreen();
  const blockedReason = useBlockedReason("edit_standards");
  const { createStandard } = useActions();
  const [selection, setSelection] = useState({ template: "custom", hasStarter: false });
  const { template, outline, hasStarter } = selection;
  const starterRequirements = getStarterRequirements(outline);
  const form = useSchemaForm(standardSchema, EMPTY_VALUES);

  function changeSelection(nextSelection) {
    for (const name of Object.keys(EMPTY_VALUES)) {
      const value = form.getValues(name);
      const isUserInput = value !== "" && value !== getDefaultValues(selection)[name];
      if (!isUserInput) {
        form.resetField(name, { defaultValue: getDefaultValues(nextSelection)[name] });
      }
    }
    setSelection(nextSelection);
  }

  function submitStandard(values) {
    const requirements = hasStarter ? starterRequirements : [];
    return createStandard({ ...values, template, chapters: outline?.chapters, requirements });
  }

  return (
    <FormScreen
      title="New standard"
      form={form}
      blockedReason={blockedReason}
      submitLabel="Add standard"
      onSubmit={submitStandard}
      onSaved={(standardId) => replaceScreen("StandardDetail", { standardId })}
    >
      <TemplatePicker
        template={template}
        outline={outline}
        onChange={(nextTemplate, nextOutline) =>
          changeSelection({ template: nextTemplate, outline: nextOutline, hasStarter: false })
        }
      />
      {starterRequirements && (
        <StarterOption
          requirements={starterRequirements}
          isSelected={hasStarter}
          onChange={(isSelected) => changeSelection({ ...selection, hasStarter: isSelected })}
        />
      )}
      <StandardFields form={form} />
      {outline && <OutlinePreview chapters={outline.chapters} hasStarter={hasStarter} />}
    </FormScreen>
  );
}
