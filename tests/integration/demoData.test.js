import { HOSPITAL } from "../../dev/demo/hospital";
import { loadDemoData } from "../../dev/demo/loadDemoData";
import { DEMO_PASSWORD, PEOPLE } from "../../dev/demo/people";
import { loadDemoTrend } from "../../dev/demo/trend";
import { createRequester } from "../../dev/stack/apiSetup";
import { insertSnapshots } from "../../dev/stack/snapshots";
import { startTestStack } from "../../dev/stack/testStack";

let stack;

async function getAs({ email }, path) {
  const { token } = await createRequester(stack.apiBaseUrl)("POST", "/auth/login", {
    email,
    password: DEMO_PASSWORD,
  });
  return createRequester(stack.apiBaseUrl, token)("GET", path);
}

beforeAll(async () => {
  stack = await startTestStack();
  await loadDemoData(stack);
});

afterAll(() => stack.stop());

test.each(["owner", "auditor", "member"])("the %s login has that role", async (role) => {
  expect(await getAs(PEOPLE[role], "/orgs")).toMatchObject([{ name: HOSPITAL.name, role }]);
});

test("the consultant belongs to both organisations", async () => {
  expect(await getAs(PEOPLE.consultant, "/orgs")).toMatchObject([
    { name: "City Lab", role: "consultant" },
    { name: HOSPITAL.name, role: "consultant" },
  ]);
});

test("the owner has a pending invite", async () => {
  expect(await getAs(PEOPLE.owner, "/invites")).toMatchObject([{ organisationName: "City Lab" }]);
});

test("the hospital has tasks in every status", async () => {
  const [hospital] = await getAs(PEOPLE.owner, "/orgs");
  const tasks = await getAs(PEOPLE.owner, `/orgs/${hospital.id}/tasks`);
  expect(new Set(tasks.map((task) => task.status))).toEqual(
    new Set(["open", "in_progress", "submitted", "accepted", "rejected"]),
  );
});

test("the hospital has audits in every status", async () => {
  const [hospital] = await getAs(PEOPLE.owner, "/orgs");
  const audits = await getAs(PEOPLE.owner, `/orgs/${hospital.id}/audits`);
  expect(audits.map(({ status }) => status)).toEqual(["closed", "in_progress", "planned"]);
});

test("the demo's past snapshots reach a device", async () => {
  await loadDemoTrend(stack, (orgId, items) => insertSnapshots(stack.runQuery, orgId, items));
  const [hospital] = await getAs(PEOPLE.member, "/orgs");
  const { records } = await getAs(PEOPLE.member, `/orgs/${hospital.id}/changes`);
  expect(records.progressSnapshots.length).toBeGreaterThan(1);
});

test("a second load changes nothing", async () => {
  const organisations = await getAs(PEOPLE.consultant, "/orgs");
  await loadDemoData(stack);
  expect(await getAs(PEOPLE.consultant, "/orgs")).toEqual(organisations);
});
