from enum import StrEnum


class Role(StrEnum):
    OWNER = "owner"
    CONSULTANT = "consultant"
    AUDITOR = "auditor"
    MEMBER = "member"


class Action(StrEnum):
    MANAGE_ORGANISATION = "manage_organisation"
    MANAGE_MEMBERS = "manage_members"
    EDIT_STANDARDS = "edit_standards"
    EDIT_TASKS = "edit_tasks"
    EDIT_TRAINING = "edit_training"
    REVIEW_TASKS = "review_tasks"
    COMMENT_ON_ANY_TASK = "comment_on_any_task"
    READ_ANY_TASK_DETAIL = "read_any_task_detail"
    READ_ANY_FEEDBACK = "read_any_feedback"
    READ_INVITES = "read_invites"
    BE_ASSIGNEE = "be_assignee"
    EDIT_AUDITS = "edit_audits"
    RECORD_AUDITS = "record_audits"
    READ_AUDIT_DETAIL = "read_audit_detail"
    READ_REPORTS = "read_reports"


ALLOWED_ROLES: dict[Action, set[Role]] = {
    Action.MANAGE_ORGANISATION: {Role.OWNER},
    Action.MANAGE_MEMBERS: {Role.OWNER},
    Action.EDIT_STANDARDS: {Role.OWNER, Role.CONSULTANT},
    Action.EDIT_TASKS: {Role.OWNER, Role.CONSULTANT},
    Action.EDIT_TRAINING: {Role.OWNER, Role.CONSULTANT},
    Action.REVIEW_TASKS: {Role.OWNER, Role.CONSULTANT, Role.AUDITOR},
    Action.COMMENT_ON_ANY_TASK: {Role.OWNER, Role.CONSULTANT, Role.AUDITOR},
    Action.READ_ANY_TASK_DETAIL: {Role.OWNER, Role.CONSULTANT, Role.AUDITOR},
    Action.READ_ANY_FEEDBACK: {Role.OWNER, Role.CONSULTANT, Role.AUDITOR},
    Action.READ_INVITES: {Role.OWNER, Role.CONSULTANT, Role.AUDITOR},
    Action.BE_ASSIGNEE: {Role.OWNER, Role.CONSULTANT, Role.MEMBER},
    Action.EDIT_AUDITS: {Role.OWNER, Role.CONSULTANT},
    Action.RECORD_AUDITS: {Role.OWNER, Role.CONSULTANT, Role.AUDITOR},
    Action.READ_AUDIT_DETAIL: {Role.OWNER, Role.CONSULTANT, Role.AUDITOR},
    Action.READ_REPORTS: {Role.OWNER, Role.CONSULTANT, Role.AUDITOR},
}


def is_allowed(role: Role, action: Action) -> bool:
    return role in ALLOWED_ROLES[action]
