import { ASSIGNMENT_KINDS, collectAssignments } from "../../src/domain/assignments";
import { findMember } from "./access";

function listAssignments({ database, user, now }) {
  const listsByOrganisation = database.listOrgIds().flatMap((orgId) => {
    const member = findMember(database, orgId, user.id);
    return member ? collectAssignments(database.getRecords(orgId), member) : [];
  });
  const hasStarted = (item) => Date.parse(item.scheduledAt ?? item.date) <= Date.parse(now);
  const entries = ASSIGNMENT_KINDS.map((kind) => [
    kind,
    listsByOrganisation.flatMap((lists) => lists[kind]).filter((item) => !hasStarted(item)),
  ]);
  return { ...Object.fromEntries(entries), serverTime: now };
}

export const ASSIGNMENT_ROUTES = {
  "GET /me/assignments": { access: "user", handle: listAssignments },
};
