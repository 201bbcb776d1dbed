const {
  addMember,
  createAccount,
  createOrganisation,
  createStandard,
  createTask,
  inviteMember,
  transitionTask,
  uploadEvidence,
} = require("../stack/apiSetup");
const { createImageFile, createPdfFile } = require("../stack/sampleFiles");
const { HOSPITAL } = require("./hospital");
const { LAB } = require("./lab");
const { loadAudits } = require("./loadAudits");
const { DEMO_PASSWORD, PEOPLE } = require("./people");
const { loadTraining } = require("./training");

const REVIEWED_STATUSES = ["accepted", "rejected"];

async function loadStandards(owner, orgId, { standards, notApplicableReasons }) {
  const standardIdByCode = new Map();
  const requirementIdByCode = new Map();
  for (const standard of standards) {
    const chapters = standard.chapters.map((chapter) => ({
      ...chapter,
      requirements: Object.entries(chapter.requirements).map(([code, text]) => ({ code, text })),
    }));
    const created = await createStandard(owner, orgId, { ...standard, chapters });
    standardIdByCode.set(created.code, created.id);
    created.requirements.forEach(({ code, id }) => requirementIdByCode.set(code, id));
  }
  for (const [code, notApplicableReason] of Object.entries(notApplicableReasons)) {
    await owner.request("PATCH", `/requirements/${requirementIdByCode.get(code)}`, {
      applicable: false,
      notApplicableReason,
    });
  }
  return { standardIdByCode, requirementIdByCode };
}

/** Takes an open task to `demoTask.status`, as its assignee and reviewer would. */
async function loadTaskHistory(task, demoTask, { accounts, owner }) {
  const { status, title, rejection, comments = [] } = demoTask;
  const assignee = accounts[demoTask.assignee];
  if (status === "open") {
    return;
  }
  await transitionTask(assignee, task, "in_progress");

  for (const [author, comment] of comments) {
    await accounts[author].request("POST", `/tasks/${task.id}/comments`, { comment });
  }
  for (const name of demoTask.files ?? (status === "in_progress" ? [] : ["Signed record.pdf"])) {
    const file = name.endsWith(".png")
      ? createImageFile(name)
      : await createPdfFile(name, [title, "Sample evidence, generated for the demo."]);
    await uploadEvidence(assignee, task.id, file);
  }
  if (status === "in_progress") {
    return;
  }
  const submittedTask = await transitionTask(assignee, task, "submitted");

  if (REVIEWED_STATUSES.includes(status)) {
    const reviewer = assignee === accounts.consultant ? owner : accounts.consultant;
    await transitionTask(reviewer, submittedTask, status, rejection);
  }
}

async function loadOrganisation(demo, accounts) {
  const owner = accounts[demo.owner];
  const { id: orgId } = await createOrganisation(owner, { name: demo.name, sector: demo.sector });
  for (const [person, role] of Object.entries(demo.roles)) {
    await addMember(owner, orgId, accounts[person], role);
  }
  for (const { email, role } of demo.invites) {
    await inviteMember(owner, orgId, email, role);
  }
  const { standardIdByCode, requirementIdByCode } = await loadStandards(owner, orgId, demo);

  for (const demoTask of demo.tasks) {
    const { title, description, priority, recurrence, dueInDays, codes, assignee } = demoTask;
    const task = await createTask(owner, orgId, {
      title,
      description,
      priority,
      recurrence,
      dueInDays,
      assigneeId: accounts[assignee].id,
      requirementIds: codes.map((code) => requirementIdByCode.get(code)),
    });
    await loadTaskHistory(task, demoTask, { accounts, owner });
  }
  await loadAudits(demo.audits, { accounts, owner, orgId, standardIdByCode, requirementIdByCode });
  await loadTraining(demo.training, { accounts, owner, orgId });
}

/** Loads the demo through the public API. Does nothing when its first account already exists. */
async function loadDemoData(stack) {
  const accounts = {};
  try {
    for (const [person, values] of Object.entries(PEOPLE)) {
      accounts[person] = await createAccount(stack, { ...values, password: DEMO_PASSWORD });
    }
  } catch (error) {
    if (error.code === "email_taken") {
      return;
    }
    throw error;
  }
  await loadOrganisation(HOSPITAL, accounts);
  await loadOrganisation(LAB, accounts);
}

module.exports = { loadDemoData };
