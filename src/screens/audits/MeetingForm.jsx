import { startOfMinute } from "date-fns/startOfMinute";
import { useEffect, useEffectEvent, useState } from "react";
import { useWatch } from "react-hook-form";
import AppText from "../../components/AppText";
import AttendeesField from "../../components/audits/AttendeesField";
import { useAuditBlockedReason } from "../../components/audits/useAuditBlockedReason";
import ChoiceField from "../../components/forms/ChoiceField";
import DateTimeField from "../../components/forms/DateTimeField";
import FormScreen from "../../components/forms/FormScreen";
import TextField from "../../components/forms/TextField";
import { useDraftForm } from "../../components/hooks/useDraftForm";
import { useNowMs } from "../../components/hooks/useNowMs";
import { canMarkMeetingDone, startsAudit } from "../../domain/audits";
import { meetingSchema } from "../../domain/auditValidation";
import { MESSAGE_BY_ERROR_CODE } from "../../lib/errorMessages";
import { MEETING_TYPE_LABELS } from "../../lib/labels";
import { useActions, useSessionState } from "../../store/hooks";
import { selectAuditsById, selectMeetingsById } from "../../store/selectors/audits";
import { selectMembersById } from "../../store/selectors/records";
import { FIXED_AREA_MAX_FONT_SCALE, colors } from "../../styles/theme";

const STATUS_OPTIONS = [
  { value: false, label: "Pending" },
  { value: true, label: "Done" },
];

const AGENDA_PLACEHOLDERS = {
  pre_audit: "Scope, schedule and the documents to prepare",
  internal: "Who prepares what, and the known gaps",
  opening: "Introductions, scope and how the audit runs",
  closing: "The findings, and who corrects them by when",
};

function getStatusHint(audit, meeting) {
  if (!canMarkMeetingDone(audit, meeting)) return MESSAGE_BY_ERROR_CODE.audit_not_started;
  const isStarting = startsAudit(audit, { ...meeting, done: true });
  return isStarting ? "Marking this done starts the audit." : undefined;
}

export default function MeetingForm({ route }) {
  const { meetingId } = route.params;
  const { updateMeeting } = useActions();
  // A snapshot from the first render, so that the form keeps its text if the audit is deleted.
  const [meeting] = useState(useSessionState((state) => selectMeetingsById(state).get(meetingId)));
  const audit = useSessionState((state) => selectAuditsById(state).get(meeting.auditId));
  const blockedReason = useAuditBlockedReason(meeting.auditId, "record_audits");
  const membersById = useSessionState(selectMembersById);
  const { form, draft, originalValues } = useDraftForm(meetingSchema, meeting, {
    draftName: `meeting/${meetingId}`,
    isValidIdByField: {
      attendeeIds: (id) =>
        membersById.get(id)?.status === "active" || meeting.attendeeIds.includes(id),
    },
  });
  const { control } = form;
  const isDone = useWatch({ control, name: "done" });
  const nowMs = useNowMs();

  // The audit report prints each meeting's date, so a meeting marked done defaults to now.
  const setDefaultTime = useEffectEvent(() => {
    if (meeting.done || form.getValues("scheduledAt")) return;
    form.setValue("scheduledAt", startOfMinute(nowMs).toISOString(), { shouldDirty: true });
  });
  useEffect(() => {
    if (isDone) setDefaultTime();
  }, [isDone]);

  return (
    <FormScreen
      title={`${MEETING_TYPE_LABELS[meeting.type]} meeting`}
      headerContent={
        audit && (
          <AppText
            variant="secondary"
            color={colors.onNavySecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
          >
            {audit.title}
          </AppText>
        )
      }
      form={form}
      draft={draft}
      blockedReason={blockedReason}
      submitLabel="Save meeting"
      onSubmit={(values) => updateMeeting(meetingId, values, originalValues)}
      fieldByErrorCode={{ audit_not_started: "done" }}
    >
      <ChoiceField
        control={control}
        name="done"
        label="Status"
        hint={audit && getStatusHint(audit, meeting)}
        options={STATUS_OPTIONS}
      />
      <DateTimeField
        control={control}
        name="scheduledAt"
        defaultDate={meeting.type === "closing" ? audit?.endDate : audit?.startDate}
        isOptional
      />
      <AttendeesField control={control} meeting={meeting} />
      <TextField
        control={control}
        name="agenda"
        label="Agenda"
        placeholder={AGENDA_PLACEHOLDERS[meeting.type]}
        multiline
      />
      <TextField
        control={control}
        name="minutes"
        label="Minutes"
        placeholder="What was said and agreed"
        multiline
      />
    </FormScreen>
  );
}
