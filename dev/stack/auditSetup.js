// Builds audits through the public API; see apiSetup.js.
const { addDays, format } = require("date-fns");

const { createId } = require("./createId");

const MEETING_TYPES = ["pre_audit", "internal", "opening", "closing"];

const formatRelativeDate = (dayCount) => format(addDays(new Date(), dayCount), "yyyy-MM-dd");

/** `values` needs `standardIds`. The result has `meetingIdByType`. */
async function createAudit(editor, orgId, { startInDays = 9, dayCount = 3, ...values }) {
  const meetingIdByType = Object.fromEntries(MEETING_TYPES.map((type) => [type, createId()]));
  const audit = await editor.request("POST", `/orgs/${orgId}/audits`, {
    title: "Q1 internal audit",
    leadAuditorId: editor.id,
    startDate: formatRelativeDate(startInDays),
    endDate: formatRelativeDate(startInDays + dayCount - 1),
    meetingIds: Object.values(meetingIdByType),
    ...values,
  });
  return { ...audit, meetingIdByType };
}

function updateMeeting(account, audit, type, values) {
  return account.request("PATCH", `/audit-meetings/${audit.meetingIdByType[type]}`, values);
}

function setChecklistResult(account, audit, requirementId, values) {
  return account.request("PUT", `/audits/${audit.id}/checklist/${requirementId}`, values);
}

/** `values` needs `requirementId`. */
function createFinding(account, audit, values) {
  return account.request("POST", `/audits/${audit.id}/findings`, {
    severity: "major",
    description: "No calibration records since March.",
    ...values,
  });
}

/** `values` needs `assigneeId`. */
function createCorrectiveTask(account, finding, { dueInDays = 7, ...values }) {
  return account.request("POST", `/findings/${finding.id}/corrective-task`, {
    title: "Restart the calibration log",
    dueDate: formatRelativeDate(dueInDays),
    ...values,
  });
}

/** Marks the opening and closing meetings done, and closes the audit. */
async function closeAudit(account, audit, conclusion = "") {
  await updateMeeting(account, audit, "opening", { done: true });
  await updateMeeting(account, audit, "closing", { done: true });
  return account.request("POST", `/audits/${audit.id}/close`, { conclusion });
}

module.exports = {
  closeAudit,
  createAudit,
  createCorrectiveTask,
  createFinding,
  setChecklistResult,
  updateMeeting,
};
