import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../support/fakeServices";
import { pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { ARCHIVE_SUMMARY, serveReports, stallDownload } from "../../support/reportRoutes";
import { seedStandard, seedTeam } from "../../support/seed";

async function renderReports({ hasReports = true, summary } = {}) {
  const team = await seedTeam();
  const standard = await seedStandard(team);
  const device = createFakeServices(team.api);
  if (hasReports) serveReports(device, { summary });
  await renderApp(team, { role: "auditor", device });
  await pressButton(/Quality manual/);
  await pressButton("Reports");
  return { device, standard, reportFiles: device.services.reportFiles };
}

test("the gap report goes to the share sheet", async () => {
  const { reportFiles } = await renderReports();
  await pressButton("Share gap report");
  expect(reportFiles.sharedFiles).toMatchObject([{ fileName: "Report é.xlsx" }]);
});

test("offline, the reports are disabled with the reason", async () => {
  const { device } = await renderReports();
  await applyChange(() => device.setOffline(true));
  expect(screen.getByText("Reports need a connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share gap report" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Download archive" })).toBeDisabled();
});

test("a summary that failed to load can be retried", async () => {
  const { device } = await renderReports({ hasReports: false });
  expect(screen.getByText("This server can't make reports or archives.")).toBeOnTheScreen();
  serveReports(device);
  await pressButton("Retry");
  expect(screen.getByText("12 files")).toBeOnTheScreen();
});

test("the size and any missing files are shown before the download", async () => {
  const { reportFiles } = await renderReports({ summary: { missingFileCount: 2 } });
  expect(screen.getByText("4 MB")).toBeOnTheScreen();
  expect(screen.getByText("2 files are missing from the server")).toBeOnTheScreen();
  expect(reportFiles.downloadFile).not.toHaveBeenCalled();
});

test("without accepted evidence there is nothing to download", async () => {
  await renderReports({ summary: { fileCount: 0, evidencedRequirementCount: 0 } });
  expect(screen.getByText("No accepted evidence yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Download archive" })).toBeNull();
});

test("the chosen chapter's archive is downloaded and shared", async () => {
  const { reportFiles, standard } = await renderReports();
  await pressButton("Chapter: All chapters");
  await pressControl("radio", /Equipment/);
  await pressButton("Download archive");
  expect(reportFiles.sharedFiles).toEqual([
    {
      fileName: ARCHIVE_SUMMARY.fileName,
      mimeType: "application/zip",
      content: expect.stringContaining(`chapterId=${standard.chapters[0].id}`),
    },
  ]);
});

test("the archive can be shared again until Done deletes it", async () => {
  const { reportFiles } = await renderReports();
  await pressButton("Download archive");
  await pressButton("Share again");
  await pressButton("Done");
  await applyChange();
  expect(reportFiles.sharedFiles.filter(({ content }) => content)).toHaveLength(2);
  expect(reportFiles.contentByPath.size).toBe(0);
});

test("a download shows its progress", async () => {
  const { device } = await renderReports();
  stallDownload(device, ARCHIVE_SUMMARY.sizeBytes / 4);
  await pressButton("Download archive");
  await applyChange();
  expect(screen.getByText("1 MB of 4 MB")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 25 });
});

test("Cancel ends the download and deletes the partial file", async () => {
  const { device, reportFiles } = await renderReports();
  stallDownload(device, 1);
  await pressButton("Download archive");
  await pressButton("Cancel");
  await applyChange();
  expect([reportFiles.contentByPath.size, reportFiles.sharedFiles]).toEqual([0, []]);
});

test("a failed download can be retried", async () => {
  const { reportFiles } = await renderReports();
  reportFiles.downloadFile.mockRejectedValueOnce(new Error("The connection was reset"));
  await pressButton("Download archive");
  expect(screen.getByText(/The download stopped/)).toBeOnTheScreen();
  await pressButton("Retry");
  expect(reportFiles.sharedFiles).toHaveLength(1);
});
