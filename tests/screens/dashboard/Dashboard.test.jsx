import { screen } from "@testing-library/react-native";

import { createOrganisation, inviteMember, transitionTask } from "../../../dev/stack/apiSetup";
import { createFakeServices } from "../../support/fakeServices";
import { pressButton } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";
import { markNotApplicable, queryButton } from "../../support/standardScreens";

let team;

beforeEach(async () => {
  team = await seedTeam();
});

describe("the first-run guide", () => {
  async function openNewOrganisation() {
    const { id: orgId } = await createOrganisation(team.owner, { name: "Second Lab" });
    await renderApp(team, { role: "owner", orgId });
    return orgId;
  }

  test("a new organisation has three steps", async () => {
    await openNewOrganisation();
    expect(screen.getByText("0 of 3 done")).toBeOnTheScreen();
  });

  test("a new organisation shows a dash instead of a percentage", async () => {
    await openNewOrganisation();
    expect(screen.getByText("—")).toBeOnTheScreen();
  });

  test("the current step opens its form", async () => {
    await openNewOrganisation();
    await pressButton("Add standard");
    expect(screen.getByRole("heading", { name: "New standard" })).toBeOnTheScreen();
  });

  test("a later step can be taken first", async () => {
    await openNewOrganisation();
    await pressButton(/Invite your team/);
    expect(queryButton("Send invite")).toBeOnTheScreen();
  });

  test("a pending invite completes its step", async () => {
    const orgId = await openNewOrganisation();
    await applyChange(() => inviteMember(team.owner, orgId, "new@example.com", "member"));
    expect(screen.getByLabelText("Done: Invite your team")).toBeOnTheScreen();
  });

  test("a standard without requirements links to their import", async () => {
    await seedStandard(team, { chapters: [{ code: "1", title: "Equipment", requirements: [] }] });
    await renderApp(team, { role: "owner" });
    await pressButton("Import requirements");
    await pressButton("Paste");
    expect(screen.getByLabelText("Requirements")).toBeOnTheScreen();
  });

  test("the last step opens the standard in selection mode", async () => {
    await seedStandard(team);
    await renderApp(team, { role: "owner" });
    await pressButton("Assign tasks");
    expect(screen.getByText("0 selected")).toBeOnTheScreen();
  });

  test("disappears after the last step", async () => {
    await seedStandard(team);
    await renderApp(team, { role: "owner" });
    expect(screen.getByText("2 of 3 done")).toBeOnTheScreen();
    await applyChange(() => seedTask(team));
    expect(screen.queryByText("Get started")).not.toBeOnTheScreen();
  });

  test("omits the invite step for a Consultant", async () => {
    await renderApp(team, { role: "consultant" });
    expect(screen.getByText("0 of 2 done")).toBeOnTheScreen();
    expect(screen.queryByText("Invite your team")).not.toBeOnTheScreen();
  });

  test.each(["auditor", "member"])("is an empty state without an action for %s", async (role) => {
    await renderApp(team, { role });
    expect(screen.getByText(/once an Owner or a Consultant adds one/)).toBeOnTheScreen();
    expect(queryButton("Add standard")).not.toBeOnTheScreen();
  });
});

describe("compliance", () => {
  let requirements;

  beforeEach(async () => {
    ({ requirements } = await seedStandard(team));
  });

  const seedLinkedTask = (index, status) =>
    seedTask(team, { status, requirementIds: [requirements[index].id] });

  test("rises when a task is accepted on another device", async () => {
    const task = await seedLinkedTask(0, "submitted");
    await renderApp(team, { role: "owner" });
    await applyChange(() => transitionTask(team.consultant, task, "accepted"));
    expect(screen.getByLabelText("25% compliant")).toBeOnTheScreen();
  });

  test("is 100% with 3 compliant requirements and 1 that is not applicable", async () => {
    for (const index of [0, 1, 2]) await seedLinkedTask(index, "accepted");
    await markNotApplicable(team, requirements[3]);
    await renderApp(team, { role: "owner" });
    expect(screen.getAllByText("100%")).toHaveLength(2);
    expect(screen.getAllByText("3 of 3 compliant")).toHaveLength(2);
  });

  test("is a dash when no requirement is applicable", async () => {
    for (const requirement of requirements) await markNotApplicable(team, requirement);
    await renderApp(team, { role: "owner" });
    expect(screen.getAllByText("—")).toHaveLength(2);
  });

  test("the Standards view counts every status", async () => {
    await seedLinkedTask(0, "accepted");
    await seedLinkedTask(1, "rejected");
    await renderApp(team, { role: "member" });
    await pressButton("Standards");
    for (const text of ["1 compliant", "0 in progress", "1 non-compliant", "2 not started"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("shows the cached figures after an offline restart", async () => {
    await seedLinkedTask(0, "accepted");
    const { device, restart } = await renderApp(team, { role: "owner" });
    await applyChange(() => device.setOffline(true));
    await restart();
    expect(screen.getByLabelText("25% compliant")).toBeOnTheScreen();
    expect(screen.getByText(/Last synced \d\d:\d\d/)).toBeOnTheScreen();
  });
});

describe("task counts", () => {
  const TITLE_PATTERN = /^(Upcoming|Overdue|Submitted) task$/;
  const getListedTitles = () =>
    screen.getAllByText(TITLE_PATTERN).map(({ props }) => props.children);

  beforeEach(async () => {
    await seedTask(team, { title: "Upcoming task" });
    await seedTask(team, { title: "Overdue task", dueInDays: -2, assignee: team.consultant });
    await seedTask(team, { title: "Submitted task", status: "submitted" });
  });

  test.each([
    ["owner", "2 Open", ["Overdue task", "Upcoming task"]],
    ["member", "2 Open", ["Overdue task", "Upcoming task"]],
    ["owner", "1 Overdue", ["Overdue task"]],
    ["owner", "1 Awaiting review", ["Submitted task"]],
  ])("for %s, the tile %s opens the tasks that it counts", async (role, name, expectedTitles) => {
    await renderApp(team, { role });
    await pressButton(name);
    expect(getListedTitles()).toEqual(expectedTitles);
  });

  test("a Member's own count opens their unfinished tasks", async () => {
    await renderApp(team, { role: "member" });
    await pressButton(/You have 1 task to do/);
    expect(getListedTitles()).toEqual(["Upcoming task"]);
  });

  test("the Overdue view links an editor to the list with bulk actions", async () => {
    await renderApp(team, { role: "owner" });
    await pressButton("1 Overdue");
    await pressButton(/^Reschedule/);
    expect(screen.getByRole("radio", { name: /^Overdue/ })).toBeChecked();
  });
});

test("the Overdue view has an empty state", async () => {
  await renderApp(team, { role: "owner" });
  await pressButton(/^Overdue$/);
  expect(screen.getByText("Nothing is overdue")).toBeOnTheScreen();
});

describe("tasks of a removed member", () => {
  beforeEach(async () => {
    await seedTask(team);
    await team.owner.request("DELETE", `/orgs/${team.orgId}/members/${team.member.id}`);
  });

  test("lead to reassignment", async () => {
    await renderApp(team, { role: "consultant" });
    await pressButton("1 task needs a new assignee");
    expect(queryButton("Reassign tasks of Priya Sharma")).toBeOnTheScreen();
  });

  test("are not shown to a role that cannot reassign them", async () => {
    await renderApp(team, { role: "auditor" });
    expect(screen.queryByText(/new assignee/)).not.toBeOnTheScreen();
  });
});

describe("before the first pull ends", () => {
  const holdResponse = () => new Promise(() => {});
  const respondWithError = () => ({
    status: 500,
    data: { code: "internal_error", message: "" },
    headers: {},
  });

  async function openWithInterceptor(pathPattern, respond) {
    await seedStandard(team);
    const device = createFakeServices(team.api);
    device.intercept(({ path }, send) => (pathPattern.test(path) ? respond() : send()));
    await renderApp(team, { role: "owner", orgId: null, device });
    await pressButton(/City Lab/);
    return device;
  }

  test("shows a skeleton until the server's figures arrive", async () => {
    await openWithInterceptor(/changes|dashboard/, holdResponse);
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("shows the server's figures without the guide", async () => {
    await openWithInterceptor(/changes/, holdResponse);
    expect(screen.getByLabelText("0% compliant")).toBeOnTheScreen();
    expect(screen.queryByText("Get started")).not.toBeOnTheScreen();
  });

  test("an opened standard is loading, not deleted", async () => {
    await openWithInterceptor(/changes/, holdResponse);
    await pressButton(/Quality manual/);
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("Retry completes a failed pull", async () => {
    const device = await openWithInterceptor(/changes/, respondWithError);
    expect(screen.getByText("Only these figures have loaded")).toBeOnTheScreen();
    device.intercept(null);
    await pressButton("Retry");
    expect(screen.getByText("Get started")).toBeOnTheScreen();
  });
});
