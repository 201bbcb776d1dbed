import { screen } from "@testing-library/react-native";

import { createAudit, updateMeeting } from "../../../dev/stack/auditSetup";
import { enterText, openTab, pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { serveReports } from "../../support/reportRoutes";
import { seedStandard, seedTeam } from "../../support/seed";
import { renderTrainingDetail } from "../../support/trainingScreens";

/** Renders an audit that is ready to be closed. */
async function renderAudit() {
  const team = await seedTeam();
  const standard = await seedStandard(team);
  const audit = await createAudit(team.owner, team.orgId, { standardIds: [standard.id] });
  await updateMeeting(team.owner, audit, "opening", { done: true });
  await updateMeeting(team.owner, audit, "closing", { done: true });
  const { device } = await renderApp(team, { role: "owner" });
  await openTab("Audits");
  await pressButton(/Q1 internal audit/);
  return { device, getServerAudit: () => team.api.getRecords(team.orgId).audits.get(audit.id) };
}

async function closeAuditWithConclusion(conclusion) {
  await pressButton("Close audit");
  await enterText("Conclusion", conclusion);
  await pressButton("Close audit");
}

describe("the conclusion", () => {
  test("shows on an audit that was closed offline", async () => {
    const { device } = await renderAudit();
    await applyChange(() => device.setOffline(true));
    await closeAuditWithConclusion("Ready for assessment");
    expect(screen.getByText("Ready for assessment")).toBeOnTheScreen();
  });

  test("reaches the server", async () => {
    const { getServerAudit } = await renderAudit();
    await closeAuditWithConclusion("Ready for assessment");
    expect(getServerAudit().conclusion).toBe("Ready for assessment");
  });
});

describe("the audit report", () => {
  test("is announced as a draft while the audit is open", async () => {
    await renderAudit();
    await pressButton("Audit report");
    expect(screen.getByText("It is marked Draft until the audit is closed.")).toBeOnTheScreen();
  });

  test("is shared as a PDF, and its dialog closes", async () => {
    const { device } = await renderAudit();
    serveReports(device);
    await pressButton("Audit report");
    await pressButton("Share PDF");
    expect(device.services.reportFiles.sharedFiles).toMatchObject([{ fileName: "Report é.pdf" }]);
    expect(screen.queryByRole("button", { name: "Share PDF" })).toBeNull();
  });
});

describe("the training record", () => {
  test("is not offered to a Member", async () => {
    await renderTrainingDetail({ role: "member" });
    expect(screen.queryByRole("button", { name: "Share training record" })).toBeNull();
  });

  test("warns of a change that has not reached the server", async () => {
    const { device } = await renderTrainingDetail();
    device.intercept(({ method }, send) =>
      method === "PUT" ? Promise.reject(new Error()) : send(),
    );
    await pressControl("checkbox", "Priya Sharma: Present");
    await pressButton("Share training record");
    expect(screen.getByText("1 change hasn't synced yet")).toBeOnTheScreen();
  });

  test("shows the error of a server without report routes", async () => {
    await renderTrainingDetail({ role: "auditor" });
    await pressButton("Share training record");
    await pressButton("Share PDF");
    expect(screen.getByText("This server can't make reports or archives.")).toBeOnTheScreen();
  });
});
