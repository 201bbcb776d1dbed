import { screen } from "@testing-library/react-native";

import { chooseMenuItem, enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { queryButton } from "../../support/standardScreens";
import { renderTrainingDetail } from "../../support/trainingScreens";

describe("attendance", () => {
  test("a mark shows immediately while offline", async () => {
    const { device } = await renderTrainingDetail();
    await applyChange(() => device.setOffline(true));

    await pressControl("checkbox", "Priya Sharma: Present");

    expect(screen.getByRole("checkbox", { name: "Priya Sharma: Present" })).toBeChecked();
    expect(screen.getByText("1 of 2 present")).toBeOnTheScreen();
  });

  test("pressing the current mark removes it", async () => {
    const { listServerRecords } = await renderTrainingDetail({ presence: { member: false } });

    await pressControl("checkbox", "Priya Sharma: Absent");

    expect(listServerRecords("attendance")).toMatchObject([{ present: null }]);
  });

  test("Mark all present asks before it overwrites an absence", async () => {
    await renderTrainingDetail({ presence: { member: false } });

    await pressButton("Mark all present");
    expect(screen.getByText("This includes 1 person now marked absent.")).toBeOnTheScreen();
    await pressButton("Mark present");

    expect(screen.getByText("2 of 2 present")).toBeOnTheScreen();
  });

  test("an uninvited member who is added is marked present", async () => {
    await renderTrainingDetail();

    await pressButton(/Add someone who came/);
    await pressControl("radio", /Arjun Rao/);

    expect(screen.getByText("Present · Added on the day")).toBeOnTheScreen();
  });
});

describe("before the day of the session", () => {
  beforeEach(() => renderTrainingDetail({ inDays: 3 }));

  test("Mark all present is absent", () => {
    expect(queryButton("Mark all present")).toBeNull();
  });

  test("Invite people opens the form", async () => {
    await pressButton(/Invite people/);

    expect(queryButton("Invite everyone")).toBeOnTheScreen();
  });
});

describe("effectiveness", () => {
  test("a lower post-test shows as negative, with the note", async () => {
    await renderTrainingDetail();
    await pressButton("Add results");
    await enterText("Pre-test %", "70");
    await enterText("Post-test %", "64");
    await enterText("Note", "Repeat it");

    await pressButton("Save");

    expect(screen.getByText("−6")).toBeOnTheScreen();
    expect(screen.getByText("Repeat it")).toBeOnTheScreen();
  });

  test("a score over 100 is refused and stays in its field", async () => {
    await renderTrainingDetail({ preTestPct: 0 });
    await pressButton("Edit results");
    await enterText("Post-test %", "120");

    await pressButton("Save");

    expect(screen.getByText("Enter a whole number from 0 to 100.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Post-test %")).toHaveDisplayValue("120");
  });
});

describe("feedback", () => {
  test("someone present gives it once", async () => {
    const app = await renderTrainingDetail({ role: "member", presence: { member: true } });
    await pressButton("Give feedback");
    await pressControl("radio", "4 stars");
    await enterText("Comment", "Clear");

    await pressButton("Send");

    expect(app.listServerRecords("feedback")).toMatchObject([{ rating: 4, comment: "Clear" }]);
    expect(queryButton("Give feedback")).toBeNull();
  });

  test("keeps the typed comment, and cannot be sent, once the session is deleted", async () => {
    const { team, session } = await renderTrainingDetail({
      role: "member",
      presence: { member: true },
    });
    await pressButton("Give feedback");
    await enterText("Comment", "Clear");

    await applyChange(() => team.owner.request("DELETE", `/training-sessions/${session.id}`));

    expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Clear");
    expect(queryButton("Send")).toBeNull();
  });

  test("needs a rating", async () => {
    await renderTrainingDetail({ role: "member", presence: { member: true } });
    await pressButton("Give feedback");

    await pressButton("Send");

    expect(screen.getByText("Choose a rating.")).toBeOnTheScreen();
  });

  test("is blocked for someone absent, with the reason", async () => {
    await renderTrainingDetail({ role: "member", presence: { member: false } });

    expect(queryButton("Give feedback")).toBeDisabled();
    expect(screen.getByText("Only people marked present can give feedback.")).toBeOnTheScreen();
  });

  test("of someone later marked absent is shown but not counted", async () => {
    await renderTrainingDetail({
      ratings: { member: 1, auditor: 4, consultant: 5 },
      presence: { member: false },
    });

    expect(screen.getByText("4.5")).toBeOnTheScreen();
    expect(screen.getByText("From the member")).toBeOnTheScreen();
    expect(screen.getByText(/^Not counted/)).toBeOnTheScreen();
  });

  test("of colleagues is hidden from a Member", async () => {
    await renderTrainingDetail({ role: "member", ratings: { member: 3, auditor: 5 } });

    expect(screen.getByText(/^From the/)).toHaveTextContent("From the member");
    expect(screen.queryByText(/^from \d/)).toBeNull();
  });
});

test("an Auditor has no editing controls", async () => {
  await renderTrainingDetail({ role: "auditor" });

  expect(queryButton(/More options|Add results|Mark all|Add someone/)).toBeNull();
  expect(screen.queryByRole("checkbox")).toBeNull();
});

test("deleting asks first and returns to the list", async () => {
  await renderTrainingDetail();

  await chooseMenuItem("More options", "Delete session");
  await pressButton("Delete");

  expect(screen.getByText("No training yet")).toBeOnTheScreen();
});

test("a refused mark reverts and is shown with Retry", async () => {
  const { device } = await renderTrainingDetail();
  device.setSwitches({ refusalStatus: 403 });

  await pressControl("checkbox", "Priya Sharma: Present");

  expect(screen.getByRole("checkbox", { name: "Priya Sharma: Present" })).not.toBeChecked();
  expect(queryButton(/^Retry/)).toBeOnTheScreen();
});

test("shows the deleted state when another user deletes the session", async () => {
  const { team, session } = await renderTrainingDetail({ role: "member" });

  await applyChange(() => team.owner.request("DELETE", `/training-sessions/${session.id}`));

  expect(screen.getByText("This session was deleted")).toBeOnTheScreen();
});
