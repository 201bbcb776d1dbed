import { screen } from "@testing-library/react-native";

import { TASK_STATUS_LABELS } from "../../src/lib/labels";
import { enterText, openTab, pressButton, pressControl } from "./interactions";
import { applyChange, renderApp } from "./renderApp";
import { seedTask, seedTeam } from "./seed";

export const TASK_TITLE = "Calibrate the pipettes";

export function openTasksTab() {
  return openTab(/^(My tasks|Tasks)(, \d+ waiting for you)?$/);
}

/** Opens `task` from the Tasks tab. A Member sees only their own tasks there. */
export async function openTask(task, role) {
  await openTasksTab();
  if (role !== "member") {
    await pressButton("All");
  } else if (task.status === "submitted" || task.status === "accepted") {
    await pressControl("radio", new RegExp(`^${TASK_STATUS_LABELS[task.status]}`));
  }
  await pressButton(new RegExp(task.title));
}

/** Seeds a team and a task with `taskOptions`, and renders that task's screen as `role`. */
export async function renderTaskDetail({ role = "member", ...taskOptions } = {}) {
  const team = await seedTeam();
  const task = await seedTask(team, taskOptions);
  const app = await renderApp(team, { role });
  await openTask(task, role);
  return { ...app, team, task, getServerTask: () => getServerTask(team, task.id) };
}

export function getServerTask(team, taskId) {
  return team.api.getRecords(team.orgId).tasks.get(taskId);
}

/** Answers the picker behind the button `label` with files made from `fileOptionsList`. */
export async function pickFiles(device, label, ...fileOptionsList) {
  const { takePhoto, pickPhotos, pickDocuments } = device.services.pickers;
  const picker = { Camera: takePhoto, Photos: pickPhotos, Files: pickDocuments }[label];
  const files = fileOptionsList.map((options) => device.createPickedFile(options));
  picker.mockResolvedValueOnce({ status: "picked", files });
  await pressButton(label);
}

export async function sendComment(comment) {
  await pressButton("Add a comment");
  await enterText("Comment", comment);
  await pressButton("Send");
}

export function setOffline(device, isOffline) {
  return applyChange(() => device.setOffline(isOffline));
}

function getContent(node) {
  return typeof node === "string" ? node : node.children.map(getContent).join("");
}

// FlashList positions its recycled cells by `index`, so tree order is not screen order.
function getCellIndex(node) {
  return node ? (node.props.index ?? getCellIndex(node.parent)) : -1;
}

/** Returns the content of each text of a list that matches `pattern`, in screen order. */
export function getTexts(pattern) {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(getContent);
}
