import { MAX_TASK_BATCH_SIZE } from "../../domain/limits";
import { diffValues, filterRecords } from "../../domain/records";
import { createTaskTitle, isChangeableInBatch } from "../../domain/taskBatches";
import { splitIntoBatches } from "../../lib/arrays";
import { selectRecords } from "../selectors/records";

export function createTaskBatchActions({ services, engine, writer }) {
  async function enqueueBatches(type, tasks, payload) {
    for (const batch of splitIntoBatches(tasks, MAX_TASK_BATCH_SIZE)) {
      await writer.enqueue(type, { ...payload, tasks: batch });
    }
  }

  /** Creates one task per requirement. `values` are its assignee, due date, priority, recurrence. */
  function createTasks(requirements, values) {
    // Lists break ties by id, so ascending ids keep the tasks in the order of their requirements.
    const ids = requirements.map(() => services.createId()).sort();
    const tasks = requirements.map((requirement, index) => ({
      ...values,
      id: ids[index],
      eventId: services.createId(),
      title: createTaskTitle(requirement),
      description: "",
      requirementIds: [requirement.id],
    }));
    return enqueueBatches("createTasks", tasks);
  }

  /** Gives `changes`, an `assigneeId` or a `dueDate`, to those of `tasks` that can take them. */
  function updateTasks(tasks, changes) {
    const targets = tasks
      .filter((task) => isChangeableInBatch(task, Object.keys(changes)))
      .map((task) => ({ id: task.id, baseValues: diffValues(task, changes).baseValues }))
      .filter(({ baseValues }) => Object.keys(baseValues).length > 0)
      .map((target) => ({ ...target, eventId: services.createId() }));
    return enqueueBatches("updateTasks", targets, { changes });
  }

  /** Moves every task that `fromUserId` still has to do. */
  function reassignTasks(fromUserId, toUserId) {
    const { tasks } = selectRecords(engine.store.getState());
    const ownTasks = filterRecords(tasks, (task) => task.assigneeId === fromUserId);
    return updateTasks(ownTasks, { assigneeId: toUserId });
  }

  return { createTasks, updateTasks, reassignTasks };
}
