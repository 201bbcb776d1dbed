import { screen } from "@testing-library/react-native";
import { addDays, format } from "date-fns";

import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";

let team;
let standard;

const acceptRequirement = (index) =>
  seedTask(team, { status: "accepted", requirementIds: [standard.requirements[index].id] });

/** The live figure is 25%. */
function openDashboard(daysAgo, compliantCount) {
  const date = format(addDays(Date.now(), -daysAgo), "yyyy-MM-dd");
  team.api.insertSnapshots(team.orgId, [{ date, compliantCount, applicableCount: 100 }]);
  return renderApp(team, { role: "member" });
}

beforeEach(async () => {
  team = await seedTeam();
  standard = await seedStandard(team);
  await acceptRequirement(0);
});

test.each([
  [30, 16, "+9 points in 30 days", "up from 16% to 25% in 30 days"],
  [1, 26, "−1 point since yesterday", "down from 26% to 25% since yesterday"],
  [12, 25, "No change in 12 days", "unchanged at 25% in 12 days"],
])("%i days after %i%% it reads: %s", async (daysAgo, percent, text, description) => {
  await openDashboard(daysAgo, percent);
  expect(screen.getByLabelText(`Compliance trend: ${description}`)).toHaveTextContent(text);
});

test("shows no line with a single point", async () => {
  await openDashboard(0, 16);
  expect(screen.queryByLabelText(/Compliance trend/)).toBeNull();
});

test("follows the live figure", async () => {
  await openDashboard(30, 16);
  await applyChange(() => acceptRequirement(1));
  expect(screen.getByText("+34 points")).toBeOnTheScreen();
});

test("shows after an offline restart", async () => {
  const { device, restart } = await openDashboard(30, 16);
  await applyChange(() => device.setOffline(true));
  await restart();
  expect(screen.getByText("+9 points")).toBeOnTheScreen();
});
