import { z } from "zod";

import * as limits from "./limits";
import { SECTORS } from "./organisations";
import { ROLES } from "./permissions";
import { PRIORITIES, RECURRENCES } from "./tasks";

export function createOptionalText(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString("en")} characters or fewer.`);
}

export function createRequiredText(emptyMessage, maxLength) {
  return createOptionalText(maxLength).min(1, emptyMessage);
}

const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter an email address.")
  .pipe(z.email("Enter an email address like name@example.com."));

const newPassword = z
  .string()
  .min(limits.MIN_PASSWORD_LENGTH, `Use at least ${limits.MIN_PASSWORD_LENGTH} characters.`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= limits.MAX_PASSWORD_BYTES,
    "That password is too long. Choose a shorter one.",
  );

const code = z
  .string()
  .trim()
  .regex(/^\d{6}$/, "Enter the 6-digit code from the email.");

const displayName = createRequiredText("Enter your name.", limits.MAX_NAME_LENGTH);

export const emailSchema = z.object({ email });
export const codeSchema = z.object({ code });
export const profileSchema = z.object({ displayName });
export const signUpSchema = z.object({ displayName, email, password: newPassword });
export const signInSchema = z.object({
  email,
  password: z.string().min(1, "Enter your password."),
});
export const passwordResetSchema = z.object({ code, password: newPassword });
export const newPasswordSchema = z.object({ newPassword });
export const passwordChangeSchema = newPasswordSchema.extend({
  currentPassword: z.string().min(1, "Enter your current password."),
});

export const organisationSchema = z.object({
  name: createOptionalText(limits.MAX_NAME_LENGTH).min(2, "Enter a name of at least 2 characters."),
  sector: z.enum(SECTORS, "Choose a sector."),
  timeZone: z.string().optional(),
});

export const inviteSchema = z.object({ email, role: z.enum(ROLES, "Choose a role.") });

export const standardSchema = z.object({
  code: createRequiredText("Enter a short code.", limits.MAX_CODE_LENGTH),
  title: createRequiredText("Enter a title.", limits.MAX_TITLE_LENGTH),
  version: createOptionalText(limits.MAX_CODE_LENGTH),
});

export const chapterSchema = z.object({
  code: createOptionalText(limits.MAX_CODE_LENGTH),
  title: createRequiredText("Enter a title.", limits.MAX_TITLE_LENGTH),
});

export const requirementSchema = z.object({
  chapterId: z.string().optional(),
  code: createRequiredText("Enter a code.", limits.MAX_CODE_LENGTH),
  text: createRequiredText("Enter what is required.", limits.MAX_TEXT_LENGTH),
});

export const importChoicesSchema = z
  .object({
    sheetName: z.string().optional(),
    codeColumn: z.string(),
    textColumn: z.string(),
    chapterColumn: z.string(),
  })
  .refine(({ codeColumn, textColumn }) => codeColumn !== textColumn, {
    path: ["textColumn"],
    message: "Choose different columns for the code and the text.",
  });

export const standardCopySchema = z.object({
  orgId: z.string().min(1, "Choose an organisation."),
});

// `text` is not trimmed, because leading blank lines count towards the row numbers.
export const pasteSchema = z.object({
  chapterId: z.string(),
  text: z.string().regex(/\S/, "Paste at least one requirement."),
});

export const notApplicableSchema = z.object({
  notApplicableReason: createRequiredText("Say why it doesn't apply.", limits.MAX_TEXT_LENGTH),
});

export const commentSchema = z.object({
  comment: createRequiredText("Write a comment first.", limits.MAX_TEXT_LENGTH),
});

export function createRejectionSchema(assigneeName) {
  const emptyMessage = `Add a comment so ${assigneeName} knows what to fix.`;
  return z.object({ comment: createRequiredText(emptyMessage, limits.MAX_TEXT_LENGTH) });
}

export const taskSchema = z.object({
  title: createOptionalText(limits.MAX_TASK_TITLE_LENGTH).min(
    limits.MIN_TASK_TITLE_LENGTH,
    `Enter a title of at least ${limits.MIN_TASK_TITLE_LENGTH} characters.`,
  ),
  description: createOptionalText(limits.MAX_TEXT_LENGTH),
  requirementIds: z
    .array(z.string())
    .max(
      limits.MAX_LINKED_REQUIREMENT_COUNT,
      `Link ${limits.MAX_LINKED_REQUIREMENT_COUNT} requirements or fewer.`,
    ),
  assigneeId: z.string("Choose who does this.").min(1, "Choose who does this."),
  dueDate: z.iso.date("Choose a due date."),
  priority: z.enum(PRIORITIES),
  recurrence: z.enum(RECURRENCES).nullish(),
});

/** The schema of a new task: only at creation must the due date not be in the past. */
export function createTaskSchema(today) {
  return taskSchema.extend({
    dueDate: taskSchema.shape.dueDate.refine(
      (dueDate) => dueDate >= today,
      "Choose today or a later date.",
    ),
  });
}

/** The values that every task of a new batch shares. */
export function createTaskBatchSchema(today) {
  return createTaskSchema(today)
    .pick({ assigneeId: true, dueDate: true, priority: true, recurrence: true })
    .extend({ skipsLinked: z.boolean() });
}
