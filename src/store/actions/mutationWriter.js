import { diffValues } from "../../domain/records";
import { AppError } from "../../lib/AppError";
import { createSerialRunner } from "../../lib/async";
import { MUTATION_DEFINITIONS } from "../../sync/mutations";
import { selectActor } from "../selectors/organisations";
import { selectRecords } from "../selectors/records";

/** The one path for a write that works offline: check the rule locally, then queue the mutation. */
export function createMutationWriter({ store, queue, clock }, services) {
  // Each check sees the effect of the previous write, so a double tap is refused, not repeated.
  const runSerially = createSerialRunner();

  /** Throws the AppError that the server would answer. */
  function checkMutation(type, payload) {
    const state = store.getState();
    const context = { actor: selectActor(state), orgId: state.orgId, today: state.today };
    const code = MUTATION_DEFINITIONS[type].getError(selectRecords(state), payload, context);
    if (code) throw new AppError(code, { message: `type=${type} was refused with code=${code}` });
  }

  function enqueue(type, payload) {
    const { orgId } = store.getState();
    return runSerially(async () => {
      await queue.load();
      if (orgId !== store.getState().orgId) throw new AppError("not_a_member");
      checkMutation(type, payload);
      const records = selectRecords(store.getState());
      const metadata = MUTATION_DEFINITIONS[type].getMetadata(records, payload);
      await queue.add({
        type,
        payload,
        orgId,
        clientTime: clock.getNow(),
        subjectName: metadata.subjectName,
        scopeIds: metadata.scopeIds,
        createdIds: metadata.createdIds ?? [],
        usedIds: metadata.usedIds ?? [],
        deletedIds: metadata.deletedIds,
      });
    });
  }

  function getRecord(collection, id) {
    const record = selectRecords(store.getState())[collection].get(id);
    if (!record) throw new AppError("not_found", { message: `${collection} has no id=${id}` });
    return record;
  }

  /**
   * Queues the fields of `values` that differ from `original`, which is what the form showed when
   * it opened. Fields that someone else changed in the meantime are thus not overwritten.
   */
  async function enqueueUpdate(type, payload, values, original) {
    const { changes, baseValues } = diffValues(original, values);
    if (Object.keys(changes).length > 0) await enqueue(type, { ...payload, changes, baseValues });
  }

  /** Queues a mutation that creates a record, and resolves with that record's new id. */
  async function enqueueCreation(type, values) {
    const id = services.createId();
    await enqueue(type, { ...values, id });
    return id;
  }

  /** Returns an action `(id, values, original?)`. `original` defaults to the current record. */
  function createUpdateAction(type, collection) {
    return async (id, values, original = getRecord(collection, id)) =>
      enqueueUpdate(type, { id }, values, original);
  }

  return { checkMutation, enqueue, enqueueCreation, enqueueUpdate, createUpdateAction, getRecord };
}
