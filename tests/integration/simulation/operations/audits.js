import { isClosed, SEVERITIES } from "../../../../src/domain/audits";
import { filterRecords } from "../../../../src/domain/records";
import { selectAuditMeetings } from "../../../../src/store/selectors/audits";
import { selectAssignableMembers } from "../../../../src/store/selectors/organisations";

const isNotClosed = (audit) => !isClosed(audit);

/** Returns an operation on a random requirement in the scope of a random audit, if it has one. */
function createScopeOperation(weight, runOnRequirement) {
  return {
    weight,
    collection: "audits",
    isTarget: isNotClosed,
    run(context, audit) {
      const requirement = context.random.pick(
        filterRecords(context.records.requirements, ({ standardId }) =>
          audit.standardIds.includes(standardId),
        ),
      );
      return requirement && runOnRequirement(context, audit.id, requirement.id);
    },
  };
}

export const auditOperations = [
  {
    weight: 3,
    collection: "requirements",
    run: ({ actions, actor, createText }, { standardId }) =>
      actions.createAudit({
        title: createText(),
        standardIds: [standardId],
        leadAuditorId: actor.userId,
        startDate: "2099-01-07",
        endDate: "2099-01-11",
      }),
  },
  {
    weight: 1,
    collection: "audits",
    run: ({ actions, createText }, { id }) => actions.updateAudit(id, { title: createText() }),
  },
  { weight: 1, collection: "audits", run: ({ actions }, { id }) => actions.deleteAudit(id) },
  {
    weight: 4,
    collection: "auditMeetings",
    run({ actions, records, random, createText }, { id }) {
      const attendeeIds = [...records.members.keys()].filter(() => random.hasChance(50));
      const values = random.pick([{ attendeeIds }, { minutes: createText(), done: true }]);
      return actions.updateMeeting(id, values);
    },
  },
  {
    weight: 1,
    collection: "audits",
    async run({ actions, state }, { id }) {
      for (const meeting of selectAuditMeetings(state, id)) {
        await actions.updateMeeting(meeting.id, { done: true });
      }
      await actions.closeAudit(id);
    },
  },
  createScopeOperation(5, ({ actions, random, createText }, auditId, requirementId) => {
    const result = random.pick(["conforming", "gap", null]);
    const values = random.pick([{ result }, { note: createText() }]);
    return actions.setChecklistResult(auditId, requirementId, values);
  }),
  createScopeOperation(5, ({ actions, random, createText }, auditId, requirementId) =>
    actions.createFinding(auditId, {
      requirementId,
      severity: random.pick(SEVERITIES),
      description: createText(),
    }),
  ),
  {
    weight: 2,
    collection: "findings",
    run: ({ actions, random, createText }, { id }) =>
      actions.updateFinding(id, { severity: random.pick(SEVERITIES), description: createText() }),
  },
  { weight: 1, collection: "findings", run: ({ actions }, { id }) => actions.deleteFinding(id) },
  {
    weight: 4,
    collection: "findings",
    run: ({ actions, random, state, createText }, { id }) =>
      actions.createTask({
        findingId: id,
        title: createText(),
        assigneeId: random.pick(selectAssignableMembers(state)).userId,
        dueDate: "2099-01-01",
      }),
  },
];
