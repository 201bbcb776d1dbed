import { screen } from "@testing-library/react-native";

import { addMember, createOrganisation } from "../../../dev/stack/apiSetup";
import { chooseMenuItem, enterText, pressButton } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { seedStandard, seedTeam } from "../../support/seed";
import { getServerRecords, openStandard } from "../../support/standardScreens";

let team;

beforeEach(async () => {
  team = await seedTeam();
  await seedStandard(team);
});

const openCopyScreen = () => chooseMenuItem("More options", "Copy standard");

test("an organisation that the user cannot edit is not offered", async () => {
  const organisation = await createOrganisation(team.owner, { name: "Hill Clinic" });
  await addMember(team.owner, organisation.id, team.consultant, "auditor");
  await openStandard(team, "consultant");
  await openCopyScreen();
  expect(screen.getByText("Nowhere to copy it yet")).toBeOnTheScreen();
});

describe("with another organisation", () => {
  let device;
  let getTargetRecords;

  beforeEach(async () => {
    const { id } = await createOrganisation(team.consultant, { name: "Hill Clinic" });
    getTargetRecords = (collection) => getServerRecords({ api: team.api, orgId: id }, collection);
    ({ device } = await openStandard(team, "consultant"));
  });

  test("copies the requirements to the named organisation", async () => {
    await openCopyScreen();
    await pressButton("Copy standard");
    expect(screen.getByText("Copied QMS to Hill Clinic.")).toBeOnTheScreen();
    expect(getTargetRecords("requirements").map(({ code }) => code)).toEqual([
      "1.1",
      "1.2",
      "1.3",
      "1.4",
    ]);
  });

  test("a retry after a lost response creates one copy", async () => {
    await openCopyScreen();
    device.intercept(async (request, send) => {
      await send();
      throw new Error("The response was lost");
    });
    await pressButton("Copy standard");
    device.intercept(null);
    await pressButton("Copy standard");
    expect(getTargetRecords("standards")).toHaveLength(1);
  });

  test("offline, shows that it needs a connection", async () => {
    await applyChange(() => device.setOffline(true));
    await openCopyScreen();
    expect(screen.getByText("Copying needs a connection")).toBeOnTheScreen();
  });

  test("is refused while the standard has unsent changes", async () => {
    device.intercept((request, send) =>
      request.method === "PATCH" ? new Promise(() => {}) : send(),
    );
    await chooseMenuItem("More options", "Edit standard");
    await enterText("Title", "New title");
    await pressButton(/^Save/);
    await openCopyScreen();
    await pressButton("Copy standard");
    expect(screen.getByText(/haven't synced yet/)).toBeOnTheScreen();
    expect(getTargetRecords("standards")).toEqual([]);
  });
});
