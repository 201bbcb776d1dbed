export const ROLES = ["owner", "consultant", "auditor", "member"];

const ROLES_BY_ACTION = {
  manage_organisation: ["owner"],
  manage_members: ["owner"],
  edit_standards: ["owner", "consultant"],
  edit_tasks: ["owner", "consultant"],
  edit_training: ["owner", "consultant"],
  review_tasks: ["owner", "consultant", "auditor"],
  comment_on_any_task: ["owner", "consultant", "auditor"],
  read_any_task_detail: ["owner", "consultant", "auditor"],
  read_any_feedback: ["owner", "consultant", "auditor"],
  read_invites: ["owner", "consultant", "auditor"],
  be_assignee: ["owner", "consultant", "member"],
  edit_audits: ["owner", "consultant"],
  record_audits: ["owner", "consultant", "auditor"],
  read_audit_detail: ["owner", "consultant", "auditor"],
  read_reports: ["owner", "consultant", "auditor"],
};

export function hasPermission(role, action) {
  return ROLES_BY_ACTION[action].includes(role);
}

/** Returns `role_forbidden`, or null when `role` may perform `action`. */
export function getPermissionError(role, action) {
  return hasPermission(role, action) ? null : "role_forbidden";
}

/** `member` may be undefined, for a user who never joined. */
export function isActiveWithPermission(member, action) {
  return member?.status === "active" && hasPermission(member.role, action);
}

export function isLastOwner(members, userId) {
  const owners = members.filter(({ role, status }) => role === "owner" && status === "active");
  return owners.length === 1 && owners[0].userId === userId;
}
