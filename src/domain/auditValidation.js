import { z } from "zod";

import { SEVERITIES } from "./audits";
import { MAX_MEETING_TEXT_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from "./limits";
import { createOptionalText, createRequiredText } from "./validation";

export const auditSchema = z
  .object({
    title: createRequiredText("Enter a title.", MAX_TITLE_LENGTH),
    standardIds: z.array(z.string()).min(1, "Choose at least one standard."),
    leadAuditorId: z.string().min(1, "Choose who leads this audit."),
    startDate: z.iso.date("Choose the first day."),
    endDate: z.iso.date("Choose the last day."),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    message: "The last day can't be before the first.",
  });

export const meetingSchema = z.object({
  scheduledAt: z.string().nullable(),
  attendeeIds: z.array(z.string()),
  agenda: createOptionalText(MAX_MEETING_TEXT_LENGTH),
  minutes: createOptionalText(MAX_MEETING_TEXT_LENGTH),
  done: z.boolean(),
});

export const findingSchema = z.object({
  requirementId: z.string().min(1, "Choose the requirement."),
  severity: z.enum(SEVERITIES, "Choose how serious it is."),
  description: createRequiredText("Describe what you found.", MAX_TEXT_LENGTH),
});

export const checklistNoteSchema = z.object({ note: createOptionalText(MAX_TEXT_LENGTH) });

export const conclusionSchema = z.object({ conclusion: createOptionalText(MAX_TEXT_LENGTH) });

export const rootCauseSchema = z.object({
  rootCause: createRequiredText("Say why this happened.", MAX_TEXT_LENGTH),
});
