import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { createTask, uploadEvidence } from "../../dev/stack/apiSetup";
import { getPythonPath, SERVER_DIRECTORY } from "../../dev/stack/paths";
import { createPdfFile } from "../../dev/stack/sampleFiles";
import { selectRecords } from "../../src/store/selectors/records";
import { selectUnsentChanges } from "../../src/store/selectors/sync";
import { reconnectDevices, setUpTeam } from "./support/team";

const runCommand = promisify(execFile);
const team = setUpTeam();
let backupDirectory;

beforeEach(async () => {
  backupDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "tickmark-backup-"));
});

afterEach(() => fs.rm(backupDirectory, { recursive: true }));

const getBackupPath = (name) => path.join(backupDirectory, name);
const createMemberTask = (title) =>
  createTask(team.owner, team.orgId, { title, assigneeId: team.member.id });
const listTitles = (device) =>
  [...selectRecords(device.getState()).tasks.values()].map(({ title }) => title).sort();

function runMaintenance(command) {
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...team.stack.env } };
  return runCommand(getPythonPath(), ["-m", "tickmark.maintenance", command], options);
}

async function createBackup() {
  const { env, storageDirectory } = team.stack;
  await runCommand("pg_dump", ["-Fc", "-f", getBackupPath("database"), env.DATABASE_URL]);
  await fs.cp(storageDirectory, getBackupPath("files"), { recursive: true });
}

async function restoreBackup() {
  const { env, storageDirectory } = team.stack;
  await runCommand("pg_restore", ["-c", "-1", "-d", env.DATABASE_URL, getBackupPath("database")]);
  await fs.rm(storageDirectory, { recursive: true });
  await fs.cp(getBackupPath("files"), storageDirectory, { recursive: true });
  await runMaintenance("renew-sync-epochs");
}

test("evidence that was deleted after the backup is restored with its hash", async () => {
  const task = await createMemberTask("Calibrate the balance");
  await uploadEvidence(team.member, task.id, await createPdfFile("Certificate.pdf"));
  await createBackup();
  await team.owner.request("DELETE", `/tasks/${task.id}`);

  await restoreBackup();

  expect((await runMaintenance("verify-evidence")).stdout).toMatch("file_count=1; failure_count=0");
});

test("a device resynchronises although the restored log has passed its cursor", async () => {
  await createMemberTask("Before the backup");
  await createBackup();
  await createMemberTask("Lost in the restore");
  const device = await team.openOfflineDevice(team.owner);
  await restoreBackup();
  await createMemberTask("New 1");
  await createMemberTask("New 2");

  await reconnectDevices(device);

  expect(listTitles(device)).toEqual(["Before the backup", "New 1", "New 2"]);
});

test("queued edits apply to restored records, and are refused visibly for lost ones", async () => {
  const restoredTask = await createMemberTask("Before the backup");
  await createBackup();
  const lostTask = await createMemberTask("Lost in the restore");
  const device = await team.openOfflineDevice(team.owner);
  await device.actions.updateTask(lostTask.id, { title: "Edit of the lost task" });
  await device.actions.updateTask(restoredTask.id, { title: "Edit of the restored task" });
  await restoreBackup();

  await reconnectDevices(device);

  expect(listTitles(device)).toEqual(["Edit of the restored task"]);
  expect(selectUnsentChanges(device.getState())).toMatchObject([{ errorCode: "not_found" }]);
});
