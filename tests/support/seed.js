import { createFakeApi } from "../../dev/fake-api";
import {
  addMember,
  createAccount,
  createOrganisation,
  createStandard,
  createTask,
  submitTask,
  transitionTask,
  uploadEvidence,
} from "../../dev/stack/apiSetup";
import { SAMPLE_CHAPTER } from "../../dev/stack/sampleChapter";

const DISPLAY_NAME_BY_ROLE = {
  owner: "Meera Nair",
  consultant: "Arjun Rao",
  auditor: "Farah Siddiqui",
  member: "Priya Sharma",
};

export function createEvidenceFile(name = "Certificate.pdf", mimeType = "application/pdf") {
  return { name, mimeType, buffer: new Uint8Array(2048).fill(1) };
}

/** "City Lab" with one account per role, on a new fake API unless `api` is given. */
export async function seedTeam({ api = createFakeApi() } = {}) {
  const accounts = {};
  for (const [role, displayName] of Object.entries(DISPLAY_NAME_BY_ROLE)) {
    accounts[role] = await createAccount(api, { email: `${role}@example.com`, displayName });
  }
  const organisation = await createOrganisation(accounts.owner);
  for (const role of ["consultant", "auditor", "member"]) {
    await addMember(accounts.owner, organisation.id, accounts[role], role);
  }
  return { api, organisation, orgId: organisation.id, ...accounts };
}

/** "Quality manual" (QMS), by default with four requirements in one chapter. */
export function seedStandard(team, values) {
  return createStandard(team.owner, team.orgId, { chapters: [SAMPLE_CHAPTER], ...values });
}

/** A task that has been taken to `status`. A submission without `files` gets one PDF. */
export async function seedTask(team, options = {}) {
  const {
    status = "open",
    assignee = team.member,
    reviewer = team.auditor,
    comment = status === "rejected" ? "The certificate has expired." : undefined,
    files,
    ...values
  } = options;
  const task = await createTask(team.owner, team.orgId, { assigneeId: assignee.id, ...values });

  if (status === "open" || status === "in_progress") {
    for (const file of files ?? []) await uploadEvidence(assignee, task.id, file);
    return status === "open" ? task : transitionTask(assignee, task, status);
  }
  const submittedTask = await submitTask(assignee, task, files ?? [createEvidenceFile()]);
  return status === "submitted"
    ? submittedTask
    : transitionTask(reviewer, submittedTask, status, comment);
}
