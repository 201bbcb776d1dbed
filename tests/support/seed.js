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

const DISPLAY_NAME_BY_ROLE = {
  owner: "Meera Nair",
  consultant: "Arjun Rao",
  auditor: "Farah Siddiqui",
  member: "Priya Sharma",
};

const DEFAULT_CHAPTERS = [
  {
    code: "1",
    title: "Equipment",
    requirements: [
      { code: "1.1", text: "Pipettes are calibrated every year." },
      { code: "1.2", text: "Fridge temperatures are logged daily." },
      { code: "1.3", text: "Balances are checked before use." },
      { code: "1.4", text: "Faulty equipment is labelled." },
    ],
  },
];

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
  return createStandard(team.owner, team.orgId, { chapters: DEFAULT_CHAPTERS, ...values });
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
