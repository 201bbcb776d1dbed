import { millisecondsInDay } from "date-fns/constants";

import { loadDemoData } from "../../dev/demo/loadDemoData";
import { DEMO_PASSWORD, PEOPLE } from "../../dev/demo/people";
import { loadDemoTrend } from "../../dev/demo/trend";
import { createFakeApi } from "../../dev/fake-api";
import { createAccount, inviteMember, transitionTask } from "../../dev/stack/apiSetup";
import { seedTask, seedTeam } from "../support/seed";

let team;

function getChanges(account, cursor) {
  return team.api.handleRequest({
    method: "GET",
    path: `/orgs/${team.orgId}/changes`,
    query: { cursor },
    headers: { authorization: `Bearer ${account.token}` },
  }).data;
}

const getMemberPath = (account) => `/orgs/${team.orgId}/members/${account.id}`;

beforeEach(async () => {
  team = await seedTeam();
});

test("an unknown route answers 501", async () => {
  await expect(team.owner.request("POST", "/imports/preview")).rejects.toMatchObject({
    status: 501,
  });
});

test("a write is refused by the app's own rule", async () => {
  const task = await seedTask(team, { status: "in_progress" });
  await expect(transitionTask(team.member, task, "submitted")).rejects.toMatchObject({
    status: 409,
    code: "evidence_required",
  });
});

test("a repeated idempotency key gets the stored response", async () => {
  const task = await seedTask(team);
  const addComment = () =>
    team.member.request(
      "POST",
      `/tasks/${task.id}/comments`,
      { comment: "Booked" },
      { "Idempotency-Key": "key-1" },
    );
  expect(await addComment()).toEqual(await addComment());
});

test("the id of a deleted record cannot be created again", async () => {
  const { id } = await seedTask(team);
  await team.owner.request("DELETE", `/tasks/${id}`);
  await expect(seedTask(team, { id })).rejects.toMatchObject({ code: "id_conflict" });
});

test("the last Owner cannot leave", async () => {
  await expect(team.owner.request("DELETE", getMemberPath(team.owner))).rejects.toMatchObject({
    code: "last_owner",
  });
});

test("an invite cannot be accepted after 14 days", async () => {
  let nowMs = Date.now();
  const { api, owner, orgId } = await seedTeam({ api: createFakeApi({ getNowMs: () => nowMs }) });
  const invitee = await createAccount(api);
  const invite = await inviteMember(owner, orgId, invitee.email, "member");
  nowMs += 14 * millisecondsInDay;
  await expect(invitee.request("POST", `/invites/${invite.id}/accept`)).rejects.toMatchObject({
    code: "invite_expired",
  });
});

describe("a pull", () => {
  test("holds only what changed after its cursor", async () => {
    await seedTask(team);
    const { cursor } = getChanges(team.owner);
    const task = await seedTask(team);
    expect(getChanges(team.owner, cursor).records).toMatchObject({ tasks: [task], members: [] });
  });

  test("gives a Member no evidence or history of a colleague's task", async () => {
    const task = await seedTask(team, { status: "submitted", assignee: team.consultant });
    expect(getChanges(team.member).records).toMatchObject({
      tasks: [task],
      evidence: [],
      taskEvents: [],
    });
  });

  test("takes a reassigned task's evidence from its former assignee", async () => {
    const task = await seedTask(team, { status: "rejected" });
    const { cursor, records } = getChanges(team.member);
    await team.owner.request("PATCH", `/tasks/${task.id}`, { assigneeId: team.consultant.id });
    expect(getChanges(team.member, cursor).deletedIds.evidence).toEqual([records.evidence[0].id]);
  });

  test("asks for a resync after a role change", async () => {
    const { cursor } = getChanges(team.member);
    await team.owner.request("PATCH", getMemberPath(team.member), { role: "auditor" });
    expect(getChanges(team.member, cursor).code).toBe("resync_required");
  });

  test("is refused to a removed member", async () => {
    await team.owner.request("DELETE", getMemberPath(team.member));
    expect(getChanges(team.member)).toMatchObject({ code: "not_a_member", orgId: team.orgId });
  });
});

test("a Member cannot download a colleague's evidence", async () => {
  await seedTask(team, { status: "submitted", assignee: team.consultant });
  const [{ blobUrl }] = getChanges(team.owner).records.evidence;
  await expect(team.member.request("GET", blobUrl)).rejects.toMatchObject({ status: 403 });
});

test("the demo data loads into the fake", async () => {
  const api = createFakeApi();
  await loadDemoData(api);
  await loadDemoTrend(api, api.insertSnapshots);
  const credentials = { email: PEOPLE.consultant.email, password: DEMO_PASSWORD };
  const { token } = await api.createRequester()("POST", "/auth/login", credentials);
  const organisations = await api.createRequester(token)("GET", "/orgs");
  expect(organisations.map(({ name }) => name)).toEqual(["City Lab", "Riverside Hospital"]);
  expect(api.getRecords(organisations[0].id).progressSnapshots.size).toBeGreaterThan(1);
});
