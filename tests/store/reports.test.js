import { createAudit, createCorrectiveTask, createFinding } from "../../dev/stack/auditSetup";
import { createTrainingSession } from "../../dev/stack/trainingSetup";
import {
  selectUnsentAuditCount,
  selectUnsentStandardCount,
  selectUnsentTrainingCount,
} from "../../src/store/selectors/reports";
import { createFakeServices } from "../support/fakeServices";
import { ARCHIVE_SUMMARY, REPORT_TEXT, serveReports, stallDownload } from "../support/reportRoutes";
import { seedStandard, seedTask, seedTeam } from "../support/seed";
import { startApp, waitUntilIdle } from "../support/startApp";

const SCOPE = { standardId: "standard-id" };

let team, device, app, reportFiles, controller, options;

beforeEach(async () => {
  team = await seedTeam();
  device = createFakeServices(team.api);
  reportFiles = device.services.reportFiles;
  controller = new AbortController();
  options = { signal: controller.signal, onProgress: jest.fn() };
  await device.storeSession(team.owner);
  app = await startApp(device);
  await app.actions.openOrganisation(team.orgId);
  await waitUntilIdle();
});

const expectFailure = (promise, code) => expect(promise).rejects.toMatchObject({ code });

test.each(["shareAuditReport", "shareTrainingRecord", "shareGapReport"])(
  "%s explains a server without reports",
  (name) => expectFailure(app.actions[name]("id", options), "reports_unavailable"),
);

test("a report needs a connection", async () => {
  device.setOffline(true);
  await expectFailure(app.actions.shareAuditReport("id", options), "network_error");
});

test("a captive portal's page is not printed as a report", async () => {
  serveReports(device, { isAttachment: false });
  await expectFailure(app.actions.shareAuditReport("id", options), "network_error");
});

describe("a report", () => {
  beforeEach(() => serveReports(device));

  test("is printed and shared under the server's name", async () => {
    await app.actions.shareAuditReport("id", options);
    expect(reportFiles.sharedFiles).toEqual([
      { fileName: "Report é.pdf", mimeType: "application/pdf", content: REPORT_TEXT },
    ]);
  });

  test("is shared byte for byte when it is a workbook", async () => {
    await app.actions.shareGapReport("id", options);
    expect(reportFiles.sharedFiles).toMatchObject([
      { fileName: "Report é.xlsx", content: new TextEncoder().encode(REPORT_TEXT) },
    ]);
  });

  test("is not shared when it is cancelled during printing", async () => {
    reportFiles.printFile.mockImplementationOnce(async () => controller.abort());
    await app.actions.shareAuditReport("id", options);
    expect(reportFiles.sharedFiles).toEqual([]);
  });

  test.each([
    ["printFile", "print_failed"],
    ["shareFile", "share_failed"],
  ])("fails in %s with %s", async (methodName, code) => {
    reportFiles[methodName].mockRejectedValueOnce(new Error("The native call failed"));
    await expectFailure(app.actions.shareAuditReport("id", options), code);
  });

  test("replaces the file of the previous one", async () => {
    await app.actions.shareAuditReport("id", options);
    await app.actions.shareGapReport("id", options);
    expect(reportFiles.contentByPath.size).toBe(1);
  });

  test.each([
    ["signing out", () => app.auth.actions.signOut()],
    ["restarting", () => app.stop().then(() => startApp(device))],
  ])("is deleted by %s", async (_name, endSession) => {
    await app.actions.shareAuditReport("id", options);
    await endSession();
    expect(reportFiles.contentByPath.size).toBe(0);
  });
});

describe("an archive download", () => {
  beforeEach(() => serveReports(device));
  afterEach(() => jest.useRealTimers());

  test("names its chapter and carries the token", async () => {
    await app.actions.downloadArchive({ ...SCOPE, chapterId: "chapter-id" }, options);
    expect(reportFiles.downloadFile.mock.lastCall[1]).toMatchObject({
      url: expect.stringMatching(/standard-id\/evidence-archive\.zip\?chapterId=chapter-id$/),
      headers: { Authorization: expect.stringMatching(/^Bearer ./) },
    });
  });

  test("does not start without enough free space", async () => {
    reportFiles.getFreeBytes.mockResolvedValueOnce(ARCHIVE_SUMMARY.sizeBytes - 1);
    await expectFailure(app.actions.downloadArchive(SCOPE, options), "storage_full");
    expect(reportFiles.downloadFile).not.toHaveBeenCalled();
  });

  test("never reports more than its total", async () => {
    const receivedBytes = ARCHIVE_SUMMARY.sizeBytes + 1;
    reportFiles.downloadFile.mockImplementationOnce(async (_path, request) =>
      request.onProgress(receivedBytes),
    );
    await app.actions.downloadArchive(SCOPE, options);
    expect(options.onProgress).toHaveBeenCalledWith({ receivedBytes, totalBytes: receivedBytes });
  });

  test("times out without progress, and deletes the partial file", async () => {
    jest.useFakeTimers();
    stallDownload(device, 1);
    const failure = expectFailure(app.actions.downloadArchive(SCOPE, options), "download_failed");
    await waitUntilIdle();
    await jest.advanceTimersByTimeAsync(30_000);
    await failure;
    expect(reportFiles.contentByPath.size).toBe(0);
  });
});

describe("unsent changes", () => {
  let records;

  beforeEach(async () => {
    const { owner, orgId, member } = team;
    const standard = await seedStandard(team);
    const audit = await createAudit(owner, orgId, { standardIds: [standard.id] });
    const requirementId = standard.requirements[0].id;
    const finding = await createFinding(owner, audit, { requirementId });
    records = {
      audit,
      finding,
      correctiveTask: await createCorrectiveTask(owner, finding, { assigneeId: member.id }),
      task: await seedTask(team),
      session: await createTrainingSession(owner, orgId),
    };
    await app.actions.syncNow();
    device.setOffline(true);
  });

  test.each([
    ["a finding", { audit: 1, training: 0, standard: 1 }, "deleteFinding", "finding"],
    ["a corrective task", { audit: 1, training: 0, standard: 1 }, "deleteTask", "correctiveTask"],
    ["another task", { audit: 0, training: 0, standard: 1 }, "deleteTask", "task"],
  ])("the deletion of %s counts as %j", async (_name, expected, actionName, recordName) => {
    await app.actions[actionName](records[recordName].id);
    expect(getUnsentCounts()).toEqual(expected);
  });

  test("attendance counts for the training record alone", async () => {
    await app.actions.markAttendance(records.session.id, team.member.id, true);
    expect(getUnsentCounts()).toEqual({ audit: 0, training: 1, standard: 0 });
  });

  function getUnsentCounts() {
    return {
      audit: selectUnsentAuditCount(app.getState(), records.audit.id),
      training: selectUnsentTrainingCount(app.getState(), records.session.id),
      standard: selectUnsentStandardCount(app.getState()),
    };
  }
});
