import { screen } from "@testing-library/react-native";
import { format } from "date-fns";

import { splitInstant } from "../../../src/domain/instants";
import { formatLongDate } from "../../../src/lib/format";
import { chooseMenuItem, enterText, pressButton } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { seedTeam } from "../../support/seed";
import { renderTrainingDetail, renderTrainingTab } from "../../support/trainingScreens";

async function chooseTime(time) {
  await pressButton(/^Time/);
  await enterText("Time of day", time);
  await pressButton("Done");
}

describe("creating a session", () => {
  let team;

  beforeEach(async () => {
    team = await seedTeam();
    await renderTrainingTab(team, "consultant");
    await pressButton("New session");
  });

  test("sends every field and opens the session", async () => {
    const today = format(Date.now(), "yyyy-MM-dd");
    await enterText("Topic", "Hand hygiene");
    await enterText("Trainer", "Meera Shah");
    await pressButton(/^Date/);
    await pressButton(formatLongDate(today));
    await chooseTime("14:30");
    await enterText("Duration in minutes", "45");
    await pressButton("Invite everyone");

    await pressButton("Create session");

    const [session] = team.api.getRecords(team.orgId).trainingSessions.values();
    expect(session).toMatchObject({
      topic: "Hand hygiene",
      trainerName: "Meera Shah",
      durationMin: 45,
    });
    expect(splitInstant(session.date)).toEqual({ date: today, time: "14:30" });
    expect(screen.getByText("4 invited")).toBeOnTheScreen();
  });

  test("names each missing value and keeps what was typed", async () => {
    await enterText("Duration in minutes", "1.5");

    await pressButton("Create session");

    expect(screen.getByText("Enter a topic.")).toBeOnTheScreen();
    expect(screen.getByText("Enter the trainer's name.")).toBeOnTheScreen();
    expect(screen.getByRole("alert", { name: /Choose a date\./ })).toBeOnTheScreen();
    expect(screen.getByText("Enter the minutes, from 1 to 1,440.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Duration in minutes")).toHaveDisplayValue("1.5");
  });
});

describe("editing a session", () => {
  let app;

  beforeEach(async () => {
    app = await renderTrainingDetail({ date: "2099-01-08T08:30:17.123456Z" });
    await chooseMenuItem("More options", "Edit session");
  });

  test("leaves the instant unchanged unless a part of it changes", async () => {
    await enterText("Topic", "Spill drill");
    await chooseTime(splitInstant(app.session.date).time);

    await pressButton("Save changes");

    expect(app.listServerRecords("trainingSessions")).toEqual([
      { ...app.session, topic: "Spill drill" },
    ]);
  });

  test("keeps the date when the time changes", async () => {
    await chooseTime("23:55");

    await pressButton("Save changes");

    const [{ date }] = app.listServerRecords("trainingSessions");
    expect(splitInstant(date)).toEqual({ ...splitInstant(app.session.date), time: "23:55" });
  });

  test("keeps the typed text when someone deletes the session", async () => {
    await enterText("Topic", "Spill drill");

    await applyChange(() =>
      app.team.owner.request("DELETE", `/training-sessions/${app.session.id}`),
    );

    expect(screen.getByText("This session was deleted")).toBeOnTheScreen();
    expect(screen.getByLabelText("Topic")).toHaveDisplayValue("Spill drill");
  });
});
