import { createQueueStorage } from "../../src/sync/queueStorage";
import { createLimitedStorage } from "./support/limitedStorage";

const STATUS = { state: "queued", serverErrorCount: 0, errorCode: null };

let storage;

beforeEach(() => {
  storage = createLimitedStorage();
});

const openQueue = () => createQueueStorage({ storage, userId: "user" });
const createMutation = (sequence, payload = {}) => ({
  id: `mutation-${sequence}`,
  sequence,
  payload,
  status: STATUS,
});

test("mutations are read in sequence order, not key order", async () => {
  const queue = openQueue();
  for (const sequence of [10, 2, 9]) await queue.add(createMutation(sequence));

  expect((await openQueue().readAll()).map(({ sequence }) => sequence)).toEqual([2, 9, 10]);
});

test.each(["", "a"])(
  "a 10 MB mutation of surrogate pairs after “%s” is read whole",
  async (start) => {
    const mutation = createMutation(0, { text: start + "😀".repeat(2_500_000) });

    await openQueue().add(mutation);

    const [stored] = await openQueue().readAll();
    expect(stored.payload.text === mutation.payload.text).toBe(true);
  },
);

test("a write that fails between two chunks leaves no keys", async () => {
  storage.shouldFailWrite = (key) => key.endsWith("/1");

  await expect(openQueue().add(createMutation(0, { text: "a".repeat(500_000) }))).rejects.toThrow();

  expect(await storage.getAllKeys()).toEqual([]);
});

test.each([
  ["a header without its body", "queue/user/mutation-0/0"],
  ["a body without its header", "queue/user/mutation-0"],
])("%s is deleted, and the rest of the queue opens", async (_name, missingKey) => {
  const queue = openQueue();
  await queue.add(createMutation(0));
  await queue.add(createMutation(1));
  await storage.removeItem(missingKey);

  expect(await openQueue().readAll()).toEqual([createMutation(1)]);
  expect(await storage.getAllKeys()).toHaveLength(2);
});

test("a listed chunk without a value does not make the rest of the queue unreadable", async () => {
  const queue = openQueue();
  await queue.add(createMutation(0));
  await queue.add(createMutation(1));
  const keys = await storage.getAllKeys();
  await storage.removeItem("queue/user/mutation-0/0");
  jest.spyOn(storage, "getAllKeys").mockResolvedValue(keys);

  expect(await openQueue().readAll()).toEqual([createMutation(1)]);
});

test("a queue in a newer format is refused and left as it is", async () => {
  await storage.setItem("queue/user/mutation-0", JSON.stringify({ formatVersion: 2 }));

  await expect(openQueue().readAll()).rejects.toThrow("formatVersion=2");

  expect(await storage.getAllKeys()).toEqual(["queue/user/mutation-0"]);
});
