import { screen } from "@testing-library/react-native";

import { pressButton } from "./interactions";
import { renderApp } from "./renderApp";

export function getServerRecords(team, collection) {
  return Array.from(team.api.getRecords(team.orgId)[collection].values());
}

export function queryButton(name) {
  return screen.queryByRole("button", { name });
}

/** Opens seedStandard's standard from the dashboard, which every role can do. */
export async function openStandard(team, role = "owner") {
  const app = await renderApp(team, { role });
  await pressButton(/Quality manual/);
  return app;
}

export function markNotApplicable(team, requirement) {
  return team.owner.request("PATCH", `/requirements/${requirement.id}`, {
    applicable: false,
    notApplicableReason: "We have no such equipment.",
  });
}
