import { screen } from "@testing-library/react-native";

import { submitTask, transitionTask } from "../../../dev/stack/apiSetup";
import { chooseMenuItem, enterText, pressButton } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { createEvidenceFile } from "../../support/seed";
import { pickFiles, renderTaskDetail, setOffline } from "../../support/taskScreens";

const removeMember = (team, account) =>
  team.owner.request("DELETE", `/orgs/${team.orgId}/members/${account.id}`);

afterEach(() => jest.useRealTimers());

describe("the assignee", () => {
  test("starts an open task", async () => {
    const { getServerTask } = await renderTaskDetail();
    await pressButton("Start");
    expect(getServerTask().status).toBe("in_progress");
  });

  test("does not submit with a double tap on Start", async () => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
    const { getServerTask } = await renderTaskDetail({ files: [createEvidenceFile()] });
    await pressButton("Start");
    await pressButton("Submit for review");
    expect(getServerTask().status).toBe("in_progress");
  });

  test("sees the comment of the latest rejection in a notice", async () => {
    const { team, task } = await renderTaskDetail({ status: "rejected" });
    await applyChange(async () => {
      const submittedTask = await transitionTask(team.member, task, "submitted");
      await transitionTask(team.consultant, submittedTask, "rejected", "Sign page 2.");
    });
    expect(screen.getByText("Arjun Rao asked for a change")).toBeOnTheScreen();
    expect(screen.getByText("“Sign page 2.”")).toBeOnTheScreen();
  });

  test("cannot submit without evidence", async () => {
    const { getServerTask } = await renderTaskDetail();
    await pressButton("Submit for review");
    expect(screen.getByText("Add evidence first")).toBeOnTheScreen();
    expect(getServerTask().status).toBe("open");
  });

  test("no longer sees the evidence error after adding a file", async () => {
    const { device } = await renderTaskDetail();
    await pressButton("Submit for review");
    await pickFiles(device, "Camera", {});
    expect(screen.queryByText("Add evidence first")).toBeNull();
  });

  test.each(["open", "rejected"])("submits a task with status=%s", async (status) => {
    const { getServerTask } = await renderTaskDetail({ status, files: [createEvidenceFile()] });
    await pressButton("Submit for review");
    expect(getServerTask().status).toBe("submitted");
  });

  test("sees that an offline submission is queued behind the upload", async () => {
    const { device } = await renderTaskDetail();
    await setOffline(device, true);
    await pickFiles(device, "Camera", {});
    await pressButton("Submit for review");
    expect(
      screen.getByText("Your submission will be sent after the upload, when you're back online."),
    ).toBeOnTheScreen();
  });

  test("cannot review their own work", async () => {
    const { team, task } = await renderTaskDetail({ role: "consultant" });
    await applyChange(async () => {
      await team.owner.request("PATCH", `/tasks/${task.id}`, { assigneeId: team.consultant.id });
      await submitTask(team.consultant, task, [createEvidenceFile()]);
    });
    expect(screen.getByText("Waiting for someone else to review this.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
  });
});

describe("a reviewer", () => {
  const renderReview = () => renderTaskDetail({ role: "consultant", status: "submitted" });

  async function writeRejection() {
    await pressButton("Reject");
    await enterText("What needs to change?", "Page 2 is missing.");
  }

  test("accepts a submission", async () => {
    const { getServerTask } = await renderReview();
    await pressButton("Accept");
    expect(getServerTask().status).toBe("accepted");
  });

  test("cannot reject without a comment", async () => {
    const { getServerTask } = await renderReview();
    await pressButton("Reject");
    await pressButton("Reject");
    expect(screen.getByText("Add a comment so Priya Sharma knows what to fix.")).toBeOnTheScreen();
    expect(getServerTask().status).toBe("submitted");
  });

  test("rejects with a comment", async () => {
    const { getServerTask } = await renderReview();
    await writeRejection();
    await pressButton("Reject");
    expect(getServerTask().status).toBe("rejected");
    expect(screen.getByText("Page 2 is missing.")).toBeOnTheScreen();
  });

  test("does not reject a submission that arrived while the dialog was open", async () => {
    const { team, task, getServerTask } = await renderReview();
    await writeRejection();
    await applyChange(async () => {
      await transitionTask(team.auditor, task, "rejected", "Out of date.");
      await transitionTask(team.member, task, "submitted");
    });
    await pressButton("Reject");
    expect(screen.getByText(/has been submitted again/)).toBeOnTheScreen();
    expect(getServerTask().status).toBe("submitted");
  });

  test("sees their refused review on the task, with its text", async () => {
    const { team, task, device } = await renderReview();
    await setOffline(device, true);
    await writeRejection();
    await pressButton("Reject");
    await transitionTask(team.auditor, task, "accepted");
    await setOffline(device, false);
    expect(screen.getByText("Accepted")).toBeOnTheScreen();
    expect(
      screen.getByText("This task's status has changed. Check where it stands now."),
    ).toBeOnTheScreen();
    expect(screen.getByText("Page 2 is missing.")).toBeOnTheScreen();
  });
});

test("hides the task and evidence controls from an Auditor", async () => {
  await renderTaskDetail({ role: "auditor", files: [createEvidenceFile()] });
  expect(screen.getByText("Certificate.pdf")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /More options|Camera|Remove|Submit/ })).toBeNull();
});

test("tells an editor that only the assignee can submit", async () => {
  await renderTaskDetail({ role: "owner" });
  expect(screen.getByText(/^Only Priya Sharma can submit this/)).toBeOnTheScreen();
});

test("offers an invite when nobody else can review", async () => {
  const { team, task } = await renderTaskDetail({ role: "owner" });
  await applyChange(async () => {
    await team.owner.request("PATCH", `/tasks/${task.id}`, { assigneeId: team.owner.id });
    await removeMember(team, team.consultant);
    await removeMember(team, team.auditor);
  });
  await pressButton("Invite a reviewer");
  expect(screen.getByRole("radio", { name: /^Consultant/ })).toBeChecked();
});

test("offers reassignment when the assignee is removed", async () => {
  const { team } = await renderTaskDetail({ role: "owner" });
  await applyChange(() => removeMember(team, team.member));
  expect(screen.getByText("Needs a new assignee")).toBeOnTheScreen();
  await pressButton("Reassign");
  expect(screen.getByRole("button", { name: "Assignee: Choose" })).toBeOnTheScreen();
});

describe("deletion", () => {
  test("names the task and its files before deleting anything", async () => {
    const { getServerTask } = await renderTaskDetail({ role: "owner", status: "submitted" });
    await chooseMenuItem("More options", "Delete task");
    expect(screen.getByText(/“Calibrate the pipettes”.*1 evidence file/)).toBeOnTheScreen();
    expect(getServerTask()).toBeDefined();
  });

  test("returns to the list once confirmed", async () => {
    const { getServerTask } = await renderTaskDetail({ role: "owner" });
    await chooseMenuItem("More options", "Delete task");
    await pressButton("Delete");
    expect(getServerTask()).toBeUndefined();
    expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
  });

  test("by someone else keeps a comment that is being typed", async () => {
    const { team, task } = await renderTaskDetail();
    await pressButton("Add a comment");
    await enterText("Comment", "The certificate arrives on Friday.");
    await applyChange(() => team.owner.request("DELETE", `/tasks/${task.id}`));
    expect(screen.getByLabelText("Comment")).toHaveDisplayValue(/arrives on Friday/);
  });

  test("by someone else replaces the open screen", async () => {
    const { team, task } = await renderTaskDetail();
    await applyChange(() => team.owner.request("DELETE", `/tasks/${task.id}`));
    expect(screen.getByText("This task was deleted")).toBeOnTheScreen();
  });
});
