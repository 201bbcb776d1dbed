import { SLOW_DELAY_MS } from "../../dev/fake-api/connection";
import { createApi } from "../../src/lib/api";
import { createFakeServices } from "../support/fakeServices";
import { seedTask, seedTeam } from "../support/seed";
import { waitUntilIdle } from "../support/startApp";

let team, task, device, client;

const createClient = ({ services }) => createApi({ services, getToken: () => team.member.token });
const addComment = () => client.tasks.addComment(task.id, { comment: "Booked for Monday" });
const countEvents = () => team.api.getRecords(team.orgId).taskEvents.size;

function uploadPhoto(options) {
  const file = new Blob([new Uint8Array([1, 2, 3])], { type: "image/jpeg" });
  return client.evidence.upload(task.id, { fileName: "photo.jpg", file }, options);
}

beforeEach(async () => {
  team = await seedTeam();
  task = await seedTask(team);
  device = createFakeServices(team.api);
  client = createClient(device);
});

afterEach(() => jest.useRealTimers());

test("an upload downloads with the same bytes", async () => {
  const evidence = await uploadPhoto();
  expect([...(await client.evidence.download(evidence))]).toEqual([1, 2, 3]);
});

test("a switch affects only its own device", async () => {
  device.setOffline(true);
  const otherClient = createClient(createFakeServices(team.api));
  await expect(otherClient.organisations.list()).resolves.toHaveLength(1);
});

describe("the offline switch", () => {
  test("fails a request before it reaches the API", async () => {
    device.setOffline(true);
    await expect(addComment()).rejects.toMatchObject({ code: "network_error" });
    expect(countEvents()).toBe(1);
  });

  test("is reported as the device's connectivity", () => {
    const listener = jest.fn();
    device.services.connectivity.subscribe(listener);
    device.setOffline(true);
    expect(listener.mock.calls).toEqual([[true], [false]]);
  });

  test("breaks an open event stream", async () => {
    const stream = client.organisations.readEvents(team.orgId, { onChunk() {} });
    await waitUntilIdle();
    device.setOffline(true);
    await expect(stream).rejects.toThrow("isOffline=true");
  });
});

describe("the slow switch", () => {
  beforeEach(() => {
    jest.useFakeTimers();
    device.setSwitches({ isSlow: true });
  });

  test("delays a request", async () => {
    const request = addComment();
    await jest.advanceTimersByTimeAsync(SLOW_DELAY_MS - 1);
    expect(countEvents()).toBe(1);
    await jest.advanceTimersByTimeAsync(1);
    await expect(request).resolves.toMatchObject({ eventType: "comment" });
  });

  test("reports an upload's progress", async () => {
    const onProgress = jest.fn();
    uploadPhoto({ onProgress });
    await waitUntilIdle();
    await jest.advanceTimersByTimeAsync(SLOW_DELAY_MS / 2);
    expect(onProgress).toHaveBeenLastCalledWith(0.5);
  });
});

describe("the refusal switch", () => {
  test.each([
    [401, "unauthenticated"],
    [403, "role_forbidden"],
    [413, "body_too_large"],
    [500, "internal_error"],
  ])("at %i refuses a write with %s and stores nothing", async (status, code) => {
    device.setSwitches({ refusalStatus: status });
    await expect(addComment()).rejects.toMatchObject({ status, code });
    expect(countEvents()).toBe(1);
  });

  test.each([401, 500])("at %i refuses a read", async (status) => {
    device.setSwitches({ refusalStatus: status });
    await expect(client.organisations.list()).rejects.toMatchObject({ status });
  });

  test.each([403, 413])("at %i lets a read through", async (refusalStatus) => {
    device.setSwitches({ refusalStatus });
    await expect(client.organisations.list()).resolves.toHaveLength(1);
  });

  test("at 413 refuses an upload as too large a file", async () => {
    device.setSwitches({ refusalStatus: 413 });
    await expect(uploadPhoto()).rejects.toMatchObject({ code: "file_too_large" });
  });

  test("at 401 lets a sign-in through", async () => {
    device.setSwitches({ refusalStatus: 401 });
    const { email, password } = team.member;
    const { accounts } = createApi({ services: device.services });
    await expect(accounts.logIn({ email, password })).resolves.toHaveProperty("token");
  });
});
