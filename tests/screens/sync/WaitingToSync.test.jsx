import { screen } from "@testing-library/react-native";
import { Share } from "react-native";

import { createFakeServices } from "../../support/fakeServices";
import { pressButton } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTeam } from "../../support/seed";
import { startApp, waitUntilIdle } from "../../support/startApp";
import { pickFiles, renderTaskDetail, sendComment, setOffline } from "../../support/taskScreens";

const COMMENT_TITLE = "Comment on “Calibrate the pipettes”";

const openFromBanner = () => pressButton(/\d+ (waiting|refused)/);

const getServerComments = (team) =>
  [...team.api.getRecords(team.orgId).taskEvents.values()].flatMap(({ comment }) => comment ?? []);

/** Renders the screen for a Member who called `makeChanges(device)` on their task while offline. */
async function renderAfterOfflineChanges(makeChanges) {
  const context = await renderTaskDetail();
  await setOffline(context.device, true);
  await makeChanges(context.device);
  await openFromBanner();
  return context;
}

/** Renders the screen for the Owner, who while offline has called `makeChanges(actions)`. */
async function renderAfterOfflineActions(team, makeChanges) {
  const device = createFakeServices(team.api);
  await device.storeSession(team.owner);
  const app = await startApp(device);
  await app.actions.openOrganisation(team.orgId);
  await waitUntilIdle();
  device.setOffline(true);
  await makeChanges(app.actions, app.getState());
  await app.stop();
  await renderApp(team, { device });
  await openFromBanner();
}

describe("a waiting change", () => {
  let context;

  beforeEach(async () => {
    context = await renderAfterOfflineChanges(() => sendComment("Due back on Friday."));
  });

  test("shows its title, its reason and its text", () => {
    expect(screen.getByText(COMMENT_TITLE)).toBeOnTheScreen();
    expect(screen.getByText("Will be sent when you're back online.")).toBeOnTheScreen();
    expect(screen.getByText("Due back on Friday.")).toHaveProp("selectable", true);
  });

  test("leaves the list once it is sent", async () => {
    await setOffline(context.device, false);
    expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
  });

  test("is never sent once discarded", async () => {
    await pressButton(`Discard: ${COMMENT_TITLE}`);
    await pressButton("Discard");
    await setOffline(context.device, false);
    expect(getServerComments(context.team)).toEqual([]);
  });

  test("stays when the Discard dialog is cancelled", async () => {
    await pressButton(`Discard: ${COMMENT_TITLE}`);
    await pressButton("Keep");
    await setOffline(context.device, false);
    expect(getServerComments(context.team)).toEqual(["Due back on Friday."]);
  });
});

describe("a refused change", () => {
  let context;

  beforeEach(async () => {
    context = await renderAfterOfflineChanges(async () => {
      await sendComment("Due back on Friday.");
      await pressButton("Start");
    });
    await applyChange(() => context.device.setSwitches({ isOffline: false, refusalStatus: 403 }));
    await applyChange(() => context.device.setSwitches({ refusalStatus: null }));
  });

  test("shows its reason", () => {
    expect(
      screen.getByText(
        "Your role or assignment doesn't allow this. Ask an Owner if you need to do it.",
      ),
    ).toBeOnTheScreen();
  });

  test("is given as the reason of the change that it blocks", () => {
    expect(screen.getByText(/^Waits until you retry or discard/)).toBeOnTheScreen();
  });

  test("is sent by Retry, with the change that it blocks", async () => {
    await pressButton(`Retry: ${COMMENT_TITLE}`);
    expect(getServerComments(context.team)).toEqual(["Due back on Friday."]);
    expect(context.getServerTask().status).toBe("in_progress");
  });

  test("lists the change that it blocks in the Discard dialog", async () => {
    await pressButton(`Discard: ${COMMENT_TITLE}`);
    expect(screen.getByText("These will still be sent")).toBeOnTheScreen();
    expect(screen.getByText("• Start “Calibrate the pipettes”")).toBeOnTheScreen();
  });
});

test("names the changes that are discarded with a new task", async () => {
  const team = await seedTeam();
  await renderAfterOfflineActions(team, async (actions, { today }) => {
    const values = { title: "Label the fridges", assigneeId: team.member.id, dueDate: today };
    await actions.addComment(await actions.createTask(values), "All three.");
  });
  await pressButton("Discard: Create task “Label the fridges”");
  expect(screen.getByText("These will be discarded too")).toBeOnTheScreen();
  expect(screen.getByText("• Comment on “Label the fridges”")).toBeOnTheScreen();
});

describe("a change in an organisation from which the user was removed", () => {
  let device;

  beforeEach(async () => {
    const context = await renderAfterOfflineChanges(async (offlineDevice) => {
      await sendComment("Due back on Friday.");
      await pickFiles(offlineDevice, "Camera", {});
    });
    const { team } = context;
    ({ device } = context);
    await team.owner.request("DELETE", `/orgs/${team.orgId}/members/${team.member.id}`);
    await setOffline(device, false);
    await openFromBanner();
  });

  test("is refused with its text kept", () => {
    expect(screen.getByText("Due back on Friday.")).toBeOnTheScreen();
    expect(screen.getAllByText("You no longer have access to this organisation.")).toHaveLength(2);
  });

  test("still opens its photo", async () => {
    await pressButton("Open the file");
    const [{ uri }] = device.services.openFile.mock.lastCall;
    expect(device.readFile(uri)).toHaveLength(2048);
  });
});

describe("a long import", () => {
  const ROW_COUNT = 10_000;
  const lines = Array.from({ length: ROW_COUNT }, (_, index) => `R${index} | Rule ${index}`);

  beforeEach(async () => {
    const team = await seedTeam();
    const standard = await seedStandard(team);
    const requirements = lines.map((line, index) => {
      const [code, text] = line.split(" | ");
      return { id: `requirement-${index}`, chapterId: standard.chapters[0].id, code, text };
    });
    await renderAfterOfflineActions(team, (actions) =>
      actions.importRequirements(standard.id, { chapters: [], requirements }),
    );
  });

  test("is truncated", () => {
    expect(screen.getByText("Shortened here. Share to get all 10,000 lines.")).toBeOnTheScreen();
    expect(screen.queryByText(/Rule 9999/)).toBeNull();
  });

  test("is shared in full", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    do {
      await pressButton(/^Share/);
    } while (!screen.queryByRole("button", { name: /^Share (the text|part 1 )/ }));
    const sharedText = share.mock.calls.map(([{ message }]) => message).join("\n");
    expect(sharedText).toBe(lines.join("\n"));
  });
});
