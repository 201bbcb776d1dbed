import { closeAudit } from "../../dev/stack/auditSetup";
import { selectAuditMeetings } from "../../src/store/selectors/audits";
import { selectRecords } from "../../src/store/selectors/records";
import { selectUnsentChanges } from "../../src/store/selectors/sync";
import { seedStandard } from "../support/seed";
import { createChapters, seedAudit } from "../support/seedAudit";
import { expectDeviceToEqualServer } from "./simulation/invariants";
import { reconnectDevices, setUpTeam } from "./support/team";

const team = setUpTeam();

const getServerAudit = (id) => team.owner.request("GET", `/audits/${id}`);
const getRecords = (device) => selectRecords(device.getState());

test("a whole audit that is recorded offline arrives intact", async () => {
  const standard = await seedStandard(team, { chapters: createChapters(3, 12) });
  const device = await team.openOfflineDevice(team.consultant);
  const { actions } = device;
  const meetingValues = {
    scheduledAt: "2099-01-07T09:00:00Z",
    attendeeIds: [team.member.id, team.auditor.id],
    agenda: "Scope",
    minutes: "सहमति हुई",
    done: true,
  };
  const results = standard.requirements.slice(0, 30).map(({ id }, index) => ({
    requirementId: id,
    result: index < 3 ? "gap" : "conforming",
    note: `Note ${index}`,
  }));
  const findings = ["major", "minor", "observation"].map((severity, index) => ({
    requirementId: results[index].requirementId,
    severity,
    description: `Description ${index}`,
  }));

  const auditId = await actions.createAudit({
    title: "Q1 internal audit",
    standardIds: [standard.id],
    leadAuditorId: team.auditor.id,
    startDate: "2099-01-07",
    endDate: "2099-01-11",
  });
  for (const { id } of selectAuditMeetings(device.getState(), auditId)) {
    await actions.updateMeeting(id, meetingValues);
  }
  for (const { requirementId, ...values } of results) {
    await actions.setChecklistResult(auditId, requirementId, values);
  }
  const findingIds = [];
  for (const values of findings) findingIds.push(await actions.createFinding(auditId, values));
  const correctiveTaskId = await actions.createTask({
    findingId: findingIds[0],
    title: "Restart the log",
    assigneeId: team.member.id,
    dueDate: "2099-02-01",
  });
  await actions.closeAudit(auditId);
  const offlineRecords = getRecords(device);
  await device.restart();
  await reconnectDevices(device);

  const serverAudit = await getServerAudit(auditId);
  expect(serverAudit).toMatchObject({
    status: "closed",
    closedScope: offlineRecords.audits.get(auditId).closedScope,
    meetings: Array(4).fill(meetingValues),
    findings: findings.map((values, index) => ({ ...values, number: index + 1 })),
  });
  expect(serverAudit.findings[0].correctiveTaskId).toBe(correctiveTaskId);
  expect(
    serverAudit.checklistResults.sort((first, second) => first.order - second.order),
  ).toMatchObject(results);
  expect(getRecords(device).checklistResults).toEqual(offlineRecords.checklistResults);
  await expectDeviceToEqualServer(device, team.orgId);
});

test("two devices that mark the same item offline converge on one record", async () => {
  const { id, requirements } = await seedAudit(team);
  const first = await team.openOfflineDevice(team.auditor);
  const second = await team.openOfflineDevice(team.consultant);
  await first.actions.setChecklistResult(id, requirements[0].id, { result: "gap", note: "Late" });
  await second.actions.setChecklistResult(id, requirements[0].id, { result: "conforming" });

  await reconnectDevices(first, second, first);

  for (const device of [first, second]) {
    expect([...getRecords(device).checklistResults.values()]).toMatchObject([
      { result: "conforming", note: "Late" },
    ]);
  }
});

test("a finding queued for an audit that has since closed is refused, with its text", async () => {
  const audit = await seedAudit(team);
  const device = await team.openOfflineDevice(team.auditor);
  await device.actions.createFinding(audit.id, {
    requirementId: audit.requirements[0].id,
    severity: "major",
    description: "No readings for 11 days.",
  });
  await closeAudit(team.owner, audit);

  await reconnectDevices(device);

  expect(selectUnsentChanges(device.getState())).toMatchObject([
    { errorCode: "audit_closed", details: ["No readings for 11 days.", "Severity: Major"] },
  ]);
  expect(getRecords(device).findings.size).toBe(0);
});
