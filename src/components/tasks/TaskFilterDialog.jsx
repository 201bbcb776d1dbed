import { useForm } from "react-hook-form";
import { useSessionState } from "../../store/hooks";
import { selectStandards } from "../../store/selectors/standards";
import { selectAssignees } from "../../store/selectors/taskLists";
import FormDialog from "../forms/FormDialog";
import PickerField from "../forms/PickerField";
import { createMemberOption } from "../members/memberOption";
import { createStandardOption } from "../standards/standardOption";

/** Edits the `assigneeId` and `standardId` of `criteria`, and passes them to `onApply`. */
export default function TaskFilterDialog({ criteria, hasAssigneeFilter, onApply, onDismiss }) {
  const assignees = useSessionState(selectAssignees);
  const standards = useSessionState(selectStandards);
  const form = useForm({
    defaultValues: { assigneeId: criteria.assigneeId ?? "", standardId: criteria.standardId ?? "" },
  });
  return (
    <FormDialog
      title="Filters"
      form={form}
      submitLabel="Show tasks"
      shouldConfirmDiscard={false}
      onSubmit={onApply}
      onDismiss={onDismiss}
    >
      {hasAssigneeFilter && (
        <PickerField
          control={form.control}
          name="assigneeId"
          label="Assignee"
          options={[{ value: "", label: "Anyone" }, ...assignees.map(createMemberOption)]}
          searchPlaceholder="Find a person"
        />
      )}
      <PickerField
        control={form.control}
        name="standardId"
        label="Standard"
        options={[{ value: "", label: "Any standard" }, ...standards.map(createStandardOption)]}
        searchPlaceholder="Find a standard"
      />
    </FormDialog>
  );
}
