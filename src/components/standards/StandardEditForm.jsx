import { useState } from "react";
import { standardSchema } from "../../domain/validation";
import { useActions } from "../../store/hooks";
import FormScreen from "../forms/FormScreen";
import { useSchemaForm } from "../hooks/useSchemaForm";
import StandardFields from "./StandardFields";

export default function StandardEditForm({ standard, blockedReason }) {
  const { updateStandard } = useActions();
  const [original] = useState(standard);
  const { id, code, title, version } = original;
  const form = useSchemaForm(standardSchema, { code, title, version });
  return (
    <FormScreen
      title="Edit standard"
      form={form}
      blockedReason={blockedReason}
      submitLabel="Save changes"
      onSubmit={(values) => updateStandard(id, values, original)}
    >
      <StandardFields form={form} />
    </FormScreen>
  );
}
