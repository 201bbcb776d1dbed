// Builds server state through the public API, for the demo data and for tests. A `stack` is
// `{apiBaseUrl, mailReceiver}`, or the fake API; an account is the user's fields plus `password`,
// `token` and `request`. Imports no Node module, because the fake API's demo runs it on a phone.
const { addDays, format } = require("date-fns");

const { createId } = require("./createId");
const { createPdfFile } = require("./sampleFiles");

const DEFAULT_PASSWORD = "correct horse battery";

function createFormData({ file, ...fields }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append("file", new Blob([file.buffer], { type: file.mimeType }), file.name);
  return form;
}

/**
 * Returns `request(method, path, body?, headers?)`, which rejects with `status` and `code`. A body
 * with a `file` is sent as multipart.
 */
function createRequester(apiBaseUrl, token) {
  return async function request(method, path, body, headers) {
    const isJson = body !== undefined && !body.file;
    const response = await fetch(`${apiBaseUrl}${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body && createFormData(body),
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
        ...headers,
      },
    });
    const text = await response.text();
    const data = response.headers.get("Content-Type")?.includes("json") && text && JSON.parse(text);
    if (!response.ok) {
      const error = new Error(`${method} ${path} answered status=${response.status}: ${text}`);
      throw Object.assign(error, { status: response.status, code: data?.code });
    }
    return data || null;
  };
}

function getRequester(stack, token) {
  return stack.createRequester?.(token) ?? createRequester(stack.apiBaseUrl, token);
}

function createUniqueEmail() {
  return `user-${createId().slice(0, 8)}@example.com`;
}

/** Signs up and confirms the address. */
async function createAccount(stack, values = {}) {
  const {
    email = createUniqueEmail(),
    password = DEFAULT_PASSWORD,
    displayName = "Test User",
  } = values;
  const signup = await getRequester(stack)("POST", "/auth/signup", {
    email,
    password,
    displayName,
  });
  const code = await stack.mailReceiver.waitForCode(email);
  const requestAsUnconfirmed = getRequester(stack, signup.token);
  const { token, user } = await requestAsUnconfirmed("POST", "/auth/verify", { email, code });
  return { ...user, password, token, request: getRequester(stack, token) };
}

function createOrganisation(owner, values) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return owner.request("POST", "/orgs", { name: "City Lab", sector: "lab", timeZone, ...values });
}

function inviteMember(owner, orgId, email, role) {
  return owner.request("POST", `/orgs/${orgId}/invites`, { email, role });
}

async function addMember(owner, orgId, account, role) {
  const invite = await inviteMember(owner, orgId, account.email, role);
  await account.request("POST", `/invites/${invite.id}/accept`);
}

/** `chapters` is `[{code, title, requirements: [{code, text}]}]`. The result has all their ids. */
async function createStandard(editor, orgId, { chapters: outline, ...values }) {
  const standard = await editor.request("POST", `/orgs/${orgId}/standards`, {
    template: "custom",
    code: "QMS",
    title: "Quality manual",
    version: "",
    ...values,
  });
  const chapters = outline.map(({ code, title }) => ({ id: createId(), code, title }));
  const requirements = outline.flatMap((chapter, index) =>
    chapter.requirements.map(({ code, text }) => ({
      id: createId(),
      chapterId: chapters[index].id,
      code,
      text,
    })),
  );
  await editor.request("POST", `/standards/${standard.id}/import`, { chapters, requirements });
  return { ...standard, chapters, requirements };
}

/** A negative `dueInDays` creates an overdue task, by dating the request before its due date. */
function createTask(editor, orgId, { dueInDays = 7, ...values }) {
  const dueDate = addDays(new Date(), dueInDays);
  return editor.request(
    "POST",
    `/orgs/${orgId}/tasks`,
    { title: "Calibrate the pipettes", dueDate: format(dueDate, "yyyy-MM-dd"), ...values },
    dueInDays < 0 ? { "Client-Time": addDays(dueDate, -14).toISOString() } : {},
  );
}

/** `file` is `{name, mimeType, buffer}`, as in sampleFiles.js. */
function uploadEvidence(account, taskId, file) {
  return account.request("POST", `/tasks/${taskId}/evidence`, { fileName: file.name, file });
}

function transitionTask(account, task, toStatus, comment) {
  const isReview = toStatus === "accepted" || toStatus === "rejected";
  return account.request("POST", `/tasks/${task.id}/transition`, {
    toStatus,
    comment,
    submissionEventId: isReview ? task.submissionEventId : undefined,
  });
}

/** Starts an open task, attaches `files` (one PDF by default) and submits it. */
async function submitTask(assignee, task, files) {
  await transitionTask(assignee, task, "in_progress");
  for (const file of files ?? [await createPdfFile()]) {
    await uploadEvidence(assignee, task.id, file);
  }
  return transitionTask(assignee, task, "submitted");
}

module.exports = {
  addMember,
  createAccount,
  createOrganisation,
  createRequester,
  createStandard,
  createTask,
  createUniqueEmail,
  getRequester,
  inviteMember,
  submitTask,
  transitionTask,
  uploadEvidence,
};
