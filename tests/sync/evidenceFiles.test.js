import { uploadEvidence } from "../../dev/stack/apiSetup";
import { MAX_EVIDENCE_BYTES } from "../../src/domain/limits";
import { DEFAULT_PREFERENCES } from "../../src/sync/preferences";
import { createEvidenceFile } from "../support/seed";
import { waitUntilIdle } from "../support/startApp";
import { advanceTime, startScenario } from "./support/scenario";

let scenario;
let services;

beforeEach(async () => {
  scenario = await startScenario();
  ({ services } = scenario.device);
});

const listCachedFiles = () => services.cachedFiles.listFiles(scenario.team.owner.id);

async function uploadAsColleague(file = createEvidenceFile()) {
  const evidence = await uploadEvidence(scenario.team.member, scenario.task.id, file);
  await waitUntilIdle();
  return evidence;
}

test("evidence that was opened before opens offline", async () => {
  const evidence = await uploadAsColleague();
  await scenario.actions.openEvidence(evidence);
  await scenario.setOffline(true);

  await scenario.actions.openEvidence(evidence);

  const { uri } = services.openFile.mock.lastCall[0];
  expect(scenario.device.readFile(uri)).toEqual(createEvidenceFile().buffer);
});

test("evidence that is not cached needs a connection", async () => {
  const evidence = await uploadAsColleague();
  await scenario.setOffline(true);

  await expect(scenario.actions.openEvidence(evidence)).rejects.toMatchObject({
    code: "network_error",
  });
});

test("an uploaded file moves from the documents directory to the cache", async () => {
  await scenario.addPhoto(scenario.task.id, "boiler.jpg");
  await waitUntilIdle();

  expect(await services.queuedFiles.listFiles("")).toEqual([]);
  expect(await listCachedFiles()).toMatchObject([{ path: expect.stringMatching(/boiler.jpg$/) }]);
});

test("a captive portal's page is not cached as evidence", async () => {
  const evidence = await uploadAsColleague();
  jest.spyOn(services, "fetch").mockResolvedValue(new Response("<html>Log in</html>"));

  await expect(scenario.actions.openEvidence(evidence)).rejects.toMatchObject({
    code: "network_error",
  });

  expect(await listCachedFiles()).toEqual([]);
});

test("past the cache limit the oldest file is deleted", async () => {
  const file = { ...createEvidenceFile(), buffer: new Uint8Array(MAX_EVIDENCE_BYTES) };
  const ids = [];
  while (ids.length * MAX_EVIDENCE_BYTES <= DEFAULT_PREFERENCES.fileCacheLimitBytes) {
    const evidence = await uploadAsColleague(file);
    await scenario.actions.getEvidenceUri(evidence);
    ids.push(evidence.id);
    await advanceTime(1000);
  }

  const cachedIds = (await listCachedFiles()).map(({ path }) => path.split("/").at(-2));

  expect(cachedIds).toEqual(ids.slice(1));
});

test("evidence that was deleted on the server leaves the cache", async () => {
  const evidence = await uploadAsColleague();
  await scenario.actions.getEvidenceUri(evidence);

  await scenario.team.member.request("DELETE", `/evidence/${evidence.id}`);
  await waitUntilIdle();

  expect(await listCachedFiles()).toEqual([]);
});

test("a file name cannot add path segments", async () => {
  await scenario.setOffline(true);

  await scenario.addPhoto(scenario.task.id, "../../प्रमाण.jpg");

  const [{ path }] = await services.queuedFiles.listFiles("");
  expect(path.split("/").slice(3)).toEqual(["__.._प्रमाण.jpg"]);
});

test("a queued file without a mutation is deleted at the next start", async () => {
  const { owner, orgId } = scenario.team;
  await services.queuedFiles.writeFile(`${owner.id}/${orgId}/orphan/a.jpg`, new Uint8Array(1));

  await scenario.restart();

  expect(await services.queuedFiles.listFiles("")).toEqual([]);
});
