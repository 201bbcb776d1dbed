import {
  MAX_EVIDENCE_BYTES,
  MAX_EVIDENCE_COUNT,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_LINKED_REQUIREMENT_COUNT,
} from "../domain/limits";
import { formatCount, formatFileSize } from "./format";

export const MESSAGE_BY_ERROR_CODE = {
  network_error: "This needs a connection. Check yours and try again.",
  storage_full: "This phone has no space left to save that. Free some space and try again.",
  storage_unreadable: "Tickmark couldn't read its saved work on this phone. Try again.",
  file_missing: "The file is no longer on this phone. Remove it and add it again.",
  no_viewer: "No app on this phone can open this kind of file. Install one and try again.",

  unauthenticated: "You've been signed out. Sign in again to carry on.",
  invalid_credentials: "That email and password don't match. Try again, or sign in with a code.",
  wrong_password: "That isn't your current password. Check it and try again.",
  invalid_code: "That code is wrong or has expired. Check it, or ask for a new one.",
  email_taken: "There's already an account with this email. Sign in, or use another address.",
  email_unverified: "Confirm your email address first.",

  not_a_member: "You no longer have access to this organisation.",
  role_forbidden: "Your role or assignment doesn't allow this. Ask an Owner if you need to do it.",
  already_member: "This person is already a member.",
  already_invited: "This person already has an invite. You can resend it from Members.",
  invite_expired: "This invite has expired. Ask for a new one.",
  invite_email_mismatch:
    "This invite was sent to a different email address. Sign in with that one to accept it.",
  last_owner: "An organisation needs an Owner. Make someone else an Owner first.",

  import_too_large: `This list is over the ${formatFileSize(MAX_IMPORT_BYTES)} limit. Import it in parts.`,
  too_many_rows: `One import can have up to ${formatCount(MAX_IMPORT_ROW_COUNT, "requirement")}. Import this list in parts.`,
  too_many_cells:
    "This file has too many cells, counting empty ones. Copy just the list into a new workbook, save it as .xlsx, and choose that file.",
  unsupported_import_format:
    "Tickmark reads Excel (.xlsx), CSV and TSV files. Open this list in Excel or Google Sheets, save it as .xlsx, and choose that file.",
  protected_file:
    "This file has a password. Open it, save a copy without the password, and choose that copy.",
  corrupt_file:
    "This workbook is damaged or incomplete. Open it in Excel or Google Sheets, save a new copy as .xlsx, and choose that file.",
  unbalanced_quotes:
    "A quotation mark is out of place. Fix it, or open the list in Excel and save it as .xlsx.",
  unreadable_file: "This file couldn't be opened on this phone. Choose it again.",
  file_import_unavailable: "This server can't read files. Use Paste instead.",
  changes_unsent: "Some changes to this standard haven't synced yet. Copy it once they have.",
  reason_required: "Say why this requirement doesn't apply.",
  due_date_in_past: "The due date is in the past. Choose today or a later date.",
  invalid_assignee: "This person can no longer be given tasks. Choose someone else.",
  assignee_locked: "The assignee can't change once a task is submitted.",
  too_many_links: `A task can be linked to up to ${MAX_LINKED_REQUIREMENT_COUNT} requirements. Unlink one first.`,
  invalid_transition: "This task's status has changed. Check where it stands now.",
  self_review: "Someone else has to review your own work.",
  submission_changed: "This task has been submitted again. Review the new evidence.",
  comment_required: "Add a comment to say what needs to change.",

  audit_closed: "This audit is closed, so it can't be changed.",
  audit_not_started: "Mark the pre-audit or opening meeting done first.",
  invalid_lead_auditor:
    "The lead auditor must be an Owner, a Consultant or an Auditor. Choose someone else.",
  invalid_date_range: "The last day can't be before the first.",
  closing_meeting_required: "Mark the closing meeting done before you close the audit.",
  corrective_task_required: "Every major finding needs a corrective task before the audit closes.",
  corrective_task_exists: "This finding already has a corrective task.",
  corrective_task_locked: "This task corrects a major finding of a closed audit, so it must stay.",
  requirement_locked: "A finding and its corrective task stay linked to the same requirement.",
  root_cause_required: "Give the root cause before you submit a corrective task.",
  out_of_scope:
    "This requirement's standard is no longer in the audit's scope. Add it to the audit again first.",

  evidence_required: "Add evidence first",
  evidence_locked: "Evidence can't change once a task is submitted.",
  evidence_limit_reached: `A task can hold up to ${MAX_EVIDENCE_COUNT} files. Remove one to add another.`,
  file_too_large: `This file is over the ${formatFileSize(MAX_EVIDENCE_BYTES)} limit. Choose a smaller one.`,
  empty_file: "This file is empty. Choose another.",
  unsupported_file_type: "Only photos, PDFs and Word, Excel or PowerPoint files can be added.",

  reports_unavailable: "This server can't make reports or archives.",
  print_failed: "This phone couldn't make the PDF. Check that it has free space, and try again.",
  share_failed: "The file couldn't be shared. Try again.",
  download_failed: "The download stopped. Check your connection and free space, and try again.",

  not_present: "Only people marked present can give feedback.",
  feedback_already_given: "You've already given feedback on this session.",

  not_found: "This, or something it links to, has been deleted.",
  id_conflict:
    "Someone else has already added or deleted part of this. Check what's there now, and enter it again if you need to.",
  resync_required: "Your copy is out of date. Pull down to refresh.",
  validation_failed: "Some of this wasn't accepted. Check it and try again.",
  body_too_large: "This is too large to send. Try a smaller part.",
  method_not_allowed: "This version of Tickmark is out of date. Update it and try again.",
  rate_limited: "Too many tries. Wait a while and try again.",
  unavailable: "The server is busy. Try again in a moment.",
  storage_unavailable: "The server has no room for files right now. Tell your administrator.",
  internal_error: "Something went wrong on the server. Try again.",
};

function formatRetryDelay(seconds) {
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? formatCount(minutes, "minute")
    : formatCount(Math.ceil(minutes / 60), "hour");
}

/** Returns why a queued change waits, if its last attempt's `errorCode` needs someone to act. */
export function getDelayMessage(errorCode) {
  return errorCode === "storage_unavailable"
    ? "The server has no room for this file. It's safe on this phone and will upload later."
    : undefined;
}

/** Returns the sentence that the user sees for an AppError, or for any other failure. */
export function getErrorMessage(error) {
  if (error.code === "rate_limited" && error.retryAfterSeconds) {
    return `Too many tries. Try again in ${formatRetryDelay(error.retryAfterSeconds)}.`;
  }
  const message = MESSAGE_BY_ERROR_CODE[error.code] ?? "Something went wrong. Try again.";
  return error.rowNumber ? `Row ${error.rowNumber}: ${message}` : message;
}
