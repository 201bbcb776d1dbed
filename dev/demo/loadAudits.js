const { addDays, addHours, parseISO } = require("date-fns");

const { transitionTask, uploadEvidence } = require("../stack/apiSetup");
const {
  closeAudit,
  createAudit,
  createCorrectiveTask,
  createFinding,
  setChecklistResult,
  updateMeeting,
} = require("../stack/auditSetup");
const { createPdfFile } = require("../stack/sampleFiles");

async function loadMeetings(audit, meetings, { accounts, leadAuditor }) {
  for (const [type, { day, hour, attendees, agenda, minutes }] of Object.entries(meetings)) {
    await updateMeeting(leadAuditor, audit, type, {
      scheduledAt: addHours(addDays(parseISO(audit.startDate), day), hour).toISOString(),
      attendeeIds: attendees.map((person) => accounts[person].id),
      agenda,
      minutes,
      done: minutes !== undefined,
    });
  }
}

async function loadCorrectiveTask(finding, demoTask, { accounts, leadAuditor }) {
  const { title, dueInDays, rootCause } = demoTask;
  const assignee = accounts[demoTask.assignee];
  const values = { title, dueInDays, assigneeId: assignee.id };
  const task = await createCorrectiveTask(leadAuditor, finding, values);
  if (!rootCause) return;

  await transitionTask(assignee, task, "in_progress");
  await uploadEvidence(assignee, task.id, await createPdfFile("Revised rota.pdf", [title]));
  const submittedTask = await assignee.request("POST", `/tasks/${task.id}/transition`, {
    toStatus: "submitted",
    rootCause,
  });
  await transitionTask(leadAuditor, submittedTask, "accepted");
}

async function loadAudit(demoAudit, context) {
  const { accounts, owner, orgId, standardIdByCode, requirementIdByCode } = context;
  const { title, startInDays, dayCount, standardCodes = [...standardIdByCode.keys()] } = demoAudit;
  const { meetings = {}, conformingCodes = [], gaps = {}, findings = [] } = demoAudit;
  const leadAuditor = accounts[demoAudit.leadAuditor];
  const audit = await createAudit(owner, orgId, {
    title,
    startInDays,
    dayCount,
    leadAuditorId: leadAuditor.id,
    standardIds: standardCodes.map((code) => standardIdByCode.get(code)),
  });
  await loadMeetings(audit, meetings, { accounts, leadAuditor });

  const markRequirement = (code, values) =>
    setChecklistResult(leadAuditor, audit, requirementIdByCode.get(code), values);
  for (const code of conformingCodes) await markRequirement(code, { result: "conforming" });
  for (const [code, note] of Object.entries(gaps)) {
    await markRequirement(code, { result: "gap", note });
  }
  for (const { code, task, ...values } of findings) {
    const requirementId = requirementIdByCode.get(code);
    const finding = await createFinding(leadAuditor, audit, { ...values, requirementId });
    if (task) await loadCorrectiveTask(finding, task, { accounts, leadAuditor });
  }
  if (demoAudit.isClosed) await closeAudit(leadAuditor, audit, demoAudit.conclusion);
}

/** `context` is {accounts, owner, orgId, standardIdByCode, requirementIdByCode}. */
async function loadAudits(demoAudits, context) {
  for (const demoAudit of demoAudits) await loadAudit(demoAudit, context);
}

module.exports = { loadAudits };
