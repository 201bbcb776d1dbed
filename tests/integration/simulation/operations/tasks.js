import {
  canReviewTask,
  canWorkOnTask,
  isToDo,
  PRIORITIES,
  RECURRENCES,
} from "../../../../src/domain/tasks";
import { selectAssignableMembers } from "../../../../src/store/selectors/organisations";

const isOwnToDo = (task, { actor }) => canWorkOnTask(actor, task) && isToDo(task);
const pickAssigneeId = ({ random, state }) => random.pick(selectAssignableMembers(state)).userId;
const pickRequirementIds = ({ random, records }) =>
  [...records.requirements.keys()].filter(() => random.hasChance(30));

const pickRecurrence = ({ random }) => (random.hasChance(50) ? random.pick(RECURRENCES) : null);
const pickRecords = ({ random, records }, collection) =>
  [...records[collection].values()].filter(() => random.hasChance(40));

async function addEvidence({ actions, device, createText }, { id }) {
  await actions.addEvidence(id, await device.createPickedFile(createText()));
}

export const taskOperations = [
  {
    weight: 6,
    run: (context) =>
      context.actions.createTask({
        title: context.createText(),
        assigneeId: pickAssigneeId(context),
        dueDate: "2099-01-01",
        requirementIds: pickRequirementIds(context),
        recurrence: pickRecurrence(context),
      }),
  },
  {
    weight: 2,
    run: (context) =>
      context.actions.createTasks(pickRecords(context, "requirements"), {
        assigneeId: pickAssigneeId(context),
        dueDate: "2099-01-31",
        priority: "med",
        recurrence: pickRecurrence(context),
      }),
  },
  {
    weight: 3,
    run(context) {
      const changes = context.random.pick([
        { assigneeId: pickAssigneeId(context) },
        { dueDate: context.random.pick(["2020-01-31", "2099-08-31"]) },
      ]);
      return context.actions.updateTasks(pickRecords(context, "tasks"), changes);
    },
  },
  {
    weight: 2,
    collection: "tasks",
    run({ actions, random, records }, { id, requirementIds }) {
      const requirementId = random.pick([...records.requirements.keys()]);
      const isLinked = requirementIds.includes(requirementId);
      return requirementId && actions.setTaskLink(id, requirementId, !isLinked);
    },
  },
  {
    weight: 10,
    collection: "tasks",
    run(context, { id }) {
      const { actions, random, createText } = context;
      const values = random.pick([
        { title: createText() },
        { description: createText(), priority: random.pick(PRIORITIES) },
        { assigneeId: pickAssigneeId(context) },
        { requirementIds: pickRequirementIds(context) },
        { recurrence: pickRecurrence(context) },
        { dueDate: random.pick(["2020-01-01", "2099-06-01"]) },
      ]);
      return actions.updateTask(id, values);
    },
  },
  { weight: 1, collection: "tasks", run: ({ actions }, { id }) => actions.deleteTask(id) },
  {
    weight: 1,
    collection: "members",
    run: (context, { userId }) => context.actions.reassignTasks(userId, pickAssigneeId(context)),
  },
  {
    weight: 6,
    collection: "tasks",
    run: ({ actions, createText }, { id }) => actions.addComment(id, createText()),
  },
  {
    weight: 2,
    collection: "tasks",
    isTarget: isOwnToDo,
    run: ({ actions }, { id }) => actions.startTask(id),
  },
  { weight: 6, collection: "tasks", isTarget: isToDo, run: addEvidence },
  {
    weight: 8,
    collection: "tasks",
    isTarget: isOwnToDo,
    async run(context, task) {
      await addEvidence(context, task);
      await context.actions.submitTask(task.id, task.findingId ? context.createText() : undefined);
    },
  },
  {
    weight: 12,
    collection: "tasks",
    isTarget: (task, { actor }) => task.status === "submitted" && canReviewTask(actor, task),
    run: ({ actions, random, createText }, { id, submissionEventId }) =>
      actions.reviewTask(id, {
        toStatus: random.pick(["accepted", "rejected", "rejected"]),
        comment: createText(),
        submissionEventId,
      }),
  },
  {
    weight: 3,
    collection: "evidence",
    run({ actions, state, mutationLog }, { id }) {
      mutationLog.markDiscarded(
        state.mutations.filter(({ type, payload }) => type === "addEvidence" && payload.id === id),
      );
      return actions.removeEvidence(id);
    },
  },
  { weight: 2, collection: "evidence", run: ({ actions }, item) => actions.getEvidenceUri(item) },
];
