import { countOpenMajorFindings, findNextAudit } from "../../src/domain/audits";
import { computeProgress, computeStatuses, countTasks } from "../../src/domain/progress";
import { filterRecords } from "../../src/domain/records";
import { compareSessions, findNextTraining } from "../../src/domain/training";
import { organisationSchema } from "../../src/domain/validation";
import { createId } from "../stack/createId";
import { findMember, requirePermission } from "./access";
import { ApiError, parseBody } from "./errors";

function computeDashboard(records, today) {
  const tasks = [...records.tasks.values()];
  const requirements = [...records.requirements.values()];
  const findingCounts = countOpenMajorFindings(records.findings, records.tasks);
  const statuses = computeStatuses(records.requirements, records.tasks, findingCounts, today);
  const { percent, compliantCount, applicableCount } = computeProgress(requirements, statuses);
  return {
    overallPercent: percent,
    compliantCount,
    applicableCount,
    ...countTasks(tasks, today),
    nextAudit: findNextAudit(records.audits, today),
    standards: [...records.standards.values()].map(({ id, code, title }) => {
      const included = filterRecords(records.requirements, ({ standardId }) => standardId === id);
      return { id, code, title, ...computeProgress(included, statuses) };
    }),
  };
}

function getDashboard({ records, today, now }) {
  const sessions = [...records.trainingSessions.values()].sort(compareSessions);
  const nextTraining = findNextTraining(sessions, Date.parse(now));
  return { ...computeDashboard(records, today), nextTraining };
}

/** Returns an item of GET /orgs. */
export function summariseOrganisation({ database, user, today, utcOffsetMinutes }, orgId) {
  const records = database.getRecords(orgId);
  const { standards: _standards, ...figures } = computeDashboard(records, today);
  const { role } = records.members.get(user.id);
  return { ...records.organisations.get(orgId), ...figures, role, utcOffsetMinutes };
}

export function createMember({ user, now }, orgId, role) {
  const { id, displayName, email } = user;
  return { id, orgId, userId: id, displayName, email, role, status: "active", joinedAt: now };
}

function listOrganisations(context) {
  const { database, user } = context;
  return database
    .listOrgIds()
    .filter((orgId) => findMember(database, orgId, user.id))
    .map((orgId) => summariseOrganisation(context, orgId))
    .sort((first, second) => first.name.localeCompare(second.name));
}

function createOrganisation(context) {
  const { database, user, body, now } = context;
  const { id = createId() } = body;
  const { name, sector, timeZone = "UTC" } = parseBody(organisationSchema, body);
  if (database.hasId(id)) throw new ApiError("id_conflict");
  database.commit(id, (draft) => {
    draft.put("organisations", { id, name, sector, timeZone, ownerId: user.id, createdAt: now });
    draft.put("members", createMember(context, id, "owner"));
  });
  return summariseOrganisation(context, id);
}

function deleteOrganisation(context) {
  requirePermission(context, "manage_organisation");
  context.database.deleteOrganisation(context.orgId);
}

export const ORGANISATION_ROUTES = {
  "GET /orgs": { access: "user", handle: listOrganisations },
  "POST /orgs": { access: "user", status: 201, handle: createOrganisation },
  "DELETE /orgs/:id": { handle: deleteOrganisation },
  "GET /orgs/:id/dashboard": { handle: getDashboard },
};
