import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { standardCopySchema } from "../../domain/validation";
import { formatCount } from "../../lib/format";
import { ROLE_LABELS } from "../../lib/labels";
import { useActions, useServices, useSessionState } from "../../store/hooks";
import {
  selectStandardChapters,
  selectStandardRequirements,
} from "../../store/selectors/requirements";
import { selectIsOnline } from "../../store/selectors/sync";
import Callout from "../Callout";
import Card from "../Card";
import FormScreen from "../forms/FormScreen";
import PickerField from "../forms/PickerField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useToasts } from "../hooks/useToasts";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** Copies `standard` to one of `organisations`, and then goes back. */
export default function CopyStandardForm({ title, standard, organisations }) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { copyStandard } = useActions();
  const { showSuccess } = useToasts();
  const chapters = useSessionState((state) => selectStandardChapters(state, standard.id));
  const requirements = useSessionState((state) => selectStandardRequirements(state, standard.id));
  const isOnline = useSessionState(selectIsOnline);
  // Constant while the form is open, so that trying again after a lost response makes one copy.
  const [attemptId] = useState(createId);
  const form = useSchemaForm(standardCopySchema, {
    orgId: organisations.length === 1 ? organisations[0].id : "",
  });

  async function submitCopy({ orgId }) {
    const { name } = organisations.find(({ id }) => id === orgId);
    await copyStandard(standard.id, orgId, attemptId);
    return name;
  }

  function leaveForm(organisationName) {
    showSuccess(`Copied ${standard.code} to ${organisationName}.`);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Copy standard"
      hint={isOnline ? undefined : "Copying needs a connection"}
      onSubmit={submitCopy}
      onSaved={leaveForm}
    >
      <Card>
        <RowContent
          leading={<IconTile icon="book-open-outline" tone="accent" />}
          title={standard.title}
          subtitle={`${standard.code} · ${formatCount(chapters.length, "chapter")} · ${formatCount(requirements.length, "requirement")}`}
        />
      </Card>
      <PickerField
        control={form.control}
        name="orgId"
        label="Copy to"
        hint="Organisations where you are an Owner or a Consultant."
        options={organisations.map(({ id, name, role }) => ({
          value: id,
          label: name,
          description: ROLE_LABELS[role],
          avatarName: name,
        }))}
        placeholder="Choose an organisation"
        searchPlaceholder="Find an organisation"
      />
      <Callout
        tone="info"
        icon="lock-outline"
        title="Only the chapters and requirements are copied"
        message="Tasks, evidence and “not applicable” marks stay here. Later edits to one standard don't change the other."
      />
    </FormScreen>
  );
}
