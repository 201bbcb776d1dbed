import { createMemoryStorage } from "../../dev/fake-api/memoryStorage";
import { EMPTY_RECORDS } from "../../src/domain/records";
import { createApi } from "../../src/lib/api";
import { applyMutations, describeMutation, MUTATION_DEFINITIONS } from "../../src/sync/mutations";
import { createQueueStorage } from "../../src/sync/queueStorage";
import fixture from "./fixtures/queueFormat1.json";

// The fixture is a queue as format 1 stores it, with every mutation type and the request that it
// produces. Phones hold such queues across updates: add entries for a new type, never edit one.

const TYPES = Object.keys(MUTATION_DEFINITIONS);
const ORGANISATION_RECORDS = {
  ...EMPTY_RECORDS,
  organisations: new Map([[fixture.orgId, { id: fixture.orgId, name: "City Lab" }]]),
};

let mutations;

beforeAll(async () => {
  const storage = createMemoryStorage(new Map(Object.entries(fixture.storage)));
  mutations = await createQueueStorage({ storage, userId: fixture.userId }).readAll();
});

/** Returns the first mutation of `type`, and the records that it was made on. */
function findMutation(type) {
  const index = mutations.findIndex((mutation) => mutation.type === type);
  const records = applyMutations(ORGANISATION_RECORDS, mutations.slice(0, index));
  return { mutation: mutations[index], records };
}

test("the stored format-1 queue has every mutation type", () => {
  expect(new Set(mutations.map(({ type }) => type))).toEqual(new Set(TYPES));
});

test("the stored format-1 queue opens whole and sends the same requests", async () => {
  const requests = [];
  async function httpAdapter({ method, url, data }) {
    const body = data instanceof FormData ? Object.fromEntries(data) : JSON.parse(data ?? null);
    requests.push({ method, url, body });
    return { status: 204, headers: {} };
  }
  const api = createApi({ services: { httpAdapter } });

  for (const { type, payload, orgId } of mutations) {
    await MUTATION_DEFINITIONS[type].send(api, payload, { orgId, file: "content" });
  }

  expect(requests).toEqual(fixture.requests);
});

test.each(TYPES)("applying %s a second time changes nothing", (type) => {
  const { mutation, records } = findMutation(type);

  const appliedOnce = applyMutations(records, [mutation]);

  expect(appliedOnce).not.toEqual(records);
  expect(applyMutations(appliedOnce, [mutation])).toEqual(appliedOnce);
});

test.each(
  TYPES.filter(
    (type) =>
      !["createStandard", "createTrainingSession", "createTask", "createTasks"].includes(type),
  ),
)("%s does nothing when its target is gone", (type) => {
  expect(applyMutations(EMPTY_RECORDS, [findMutation(type).mutation])).toEqual(EMPTY_RECORDS);
});

test.each(TYPES)("%s is described in words", (type) => {
  const { title, details } = describeMutation(findMutation(type).mutation);

  expect([title, ...details].join()).not.toMatch(/undefined|null|\[object/);
});
