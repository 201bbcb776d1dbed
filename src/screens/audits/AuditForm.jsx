import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useAuditBlockedReason } from "../../components/audits/useAuditBlockedReason";
import Callout from "../../components/Callout";
import DateField from "../../components/forms/DateField";
import FormScreen from "../../components/forms/FormScreen";
import PickerField from "../../components/forms/PickerField";
import TextField from "../../components/forms/TextField";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { createMemberOption } from "../../components/members/memberOption";
import { createStandardOption } from "../../components/standards/standardOption";
import { auditSchema } from "../../domain/auditValidation";
import { MAX_AUDITED_STANDARD_COUNT } from "../../domain/limits";
import { hasPermission } from "../../domain/permissions";
import { useActions, useSessionState } from "../../store/hooks";
import { selectAuditsById } from "../../store/selectors/audits";
import { selectActiveMembers } from "../../store/selectors/organisations";
import { selectStandards } from "../../store/selectors/standards";

const FIELD_BY_ERROR_CODE = {
  invalid_lead_auditor: "leadAuditorId",
  invalid_date_range: "endDate",
};

function getInitialValues(audit, standards) {
  return {
    title: audit?.title ?? "",
    standardIds: audit?.standardIds ?? (standards.length === 1 ? [standards[0].id] : []),
    leadAuditorId: audit?.leadAuditorId ?? "",
    startDate: audit?.startDate ?? "",
    endDate: audit?.endDate ?? "",
  };
}

/** Edits the audit `auditId`, or plans one. */
export default function AuditForm({ navigation, route }) {
  const { auditId } = route.params ?? {};
  const { createAudit, updateAudit } = useActions();
  const audit = useSessionState((state) => selectAuditsById(state).get(auditId));
  const standards = useSessionState(selectStandards);
  const members = useSessionState(selectActiveMembers);
  const [initialValues] = useState(() => getInitialValues(audit, standards));
  const blockedReason = useAuditBlockedReason(auditId, "edit_audits");
  const form = useSchemaForm(auditSchema, initialValues);
  const { control, getValues, setValue } = form;
  const startDate = useWatch({ control, name: "startDate" });
  const leadAuditors = members.filter(({ role }) => hasPermission(role, "record_audits"));

  // A one-day audit then needs only one date.
  useEffect(() => {
    if (getValues("endDate") < startDate) setValue("endDate", startDate, { shouldValidate: true });
  }, [startDate, getValues, setValue]);

  // A standard that is deleted while the form is open leaves the picker, so it cannot be deselected.
  useEffect(() => {
    const isPresent = (id) => standards.some((standard) => standard.id === id);
    setValue("standardIds", getValues("standardIds").filter(isPresent));
  }, [standards, getValues, setValue]);

  return (
    <FormScreen
      title={auditId ? "Edit audit" : "New audit"}
      form={form}
      blockedReason={blockedReason}
      submitLabel={auditId ? "Save changes" : "Plan audit"}
      onSubmit={(values) =>
        auditId ? updateAudit(auditId, values, initialValues) : createAudit(values)
      }
      onSaved={auditId ? undefined : (id) => navigation.replace("AuditDetail", { auditId: id })}
      fieldByErrorCode={FIELD_BY_ERROR_CODE}
    >
      {standards.length === 0 && (
        <Callout
          title="Add a standard first"
          message="An audit checks the requirements of one or more standards."
          action={{ label: "Add standard", onPress: () => navigation.navigate("StandardForm") }}
        />
      )}
      <TextField control={control} name="title" label="Title" placeholder="Q1 internal audit" />
      <PickerField
        control={control}
        name="standardIds"
        label="Standards in scope"
        options={standards.map(createStandardOption)}
        isMultiple
        maxCount={MAX_AUDITED_STANDARD_COUNT}
        searchPlaceholder="Find a standard"
      />
      <PickerField
        control={control}
        name="leadAuditorId"
        label="Lead auditor"
        hint="An Owner, a Consultant or an Auditor."
        options={leadAuditors.map(createMemberOption)}
        searchPlaceholder="Find a person"
      />
      <DateField control={control} name="startDate" label="First day" />
      <DateField
        control={control}
        name="endDate"
        label="Last day"
        minDate={startDate || undefined}
      />
    </FormScreen>
  );
}
