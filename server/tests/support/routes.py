"""A valid request for each route that needs a membership, and the roles that may send it."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.support.api import PDF, generate_email, read_json
from tests.support.audit import AuditFixture, build_audit_body
from tests.support.organisation import format_due_date

OWNERS = {"owner"}
EDITORS = {"owner", "consultant"}
REVIEWERS = {"owner", "consultant", "auditor"}
ALL_ROLES = {"owner", "consultant", "auditor", "member"}

# Each takes an OrganisationFixture and returns the record that {id} names. A task is assigned
# to `org.member`, who is never the caller.
RECORD_FACTORIES = {
    "orgs": lambda org: {"id": org.id},
    "invites": lambda org: org.create_invite(),
    "standards": lambda org: org.standard,
    "chapters": lambda org: org.chapter,
    "requirements": lambda org: org.create_requirement(),
    "tasks": lambda org: org.create_task(),
    "audits": lambda org: AuditFixture(org).record,
    "audit-meetings": lambda org: AuditFixture(org).read_meeting("opening"),
    "findings": lambda org: AuditFixture(org).create_finding(),
    "training-sessions": lambda org: org.create_training(),
    "evidence": lambda org: read_json(org.member.upload(org.create_task())),
}


@dataclass
class RouteCase:
    name: str
    allowed_roles: set[str]
    # A JSON body, or a function of the organisation and the record that returns one.
    body: dict | Callable | None = None
    create_record: Callable | None = None
    multipart_options: dict | None = None

    def build_request(self, org):
        """Return the keyword arguments of Client.send."""
        method, template = self.name.split()
        record = (self.create_record or RECORD_FACTORIES[template.split("/")[1]])(org)
        return {
            "method": method,
            "path": template.format_map(record | {"userId": org.member.id}),
            "body": self.body(org, record) if callable(self.body) else self.body,
            **(self.multipart_options or {}),
        }


def build_task_body(org, _record):
    return {
        "title": "Label the reagents",
        "description": "Shelf 2",
        "assigneeId": org.member.id,
        "dueDate": format_due_date(3),
        "priority": "high",
        "requirementIds": [org.create_requirement()["id"]],
    }


def build_training_body(org, _record):
    return {
        "topic": "Hand hygiene",
        "trainerName": "Meera Shah",
        "date": "2030-02-01T10:00:00+05:30",
        "durationMin": 30,
        "invitedIds": [org.member.id],
        "preTestPct": 40,
        "postTestPct": 75,
        "effectivenessNote": "Observed on the ward",
    }


def create_training_with_everyone_present(org):
    training = org.create_training()
    user_ids = [member["id"] for member in org.owner.read(f"{org.path}/members")]
    path = f"/training-sessions/{training['id']}/mark-present"
    read_json(org.owner.post(path, {"userIds": user_ids}))
    return training


def build_finding_body(org, _record):
    requirement_id = org.create_requirement()["id"]
    return {"requirementId": requirement_id, "severity": "minor", "description": "Unsigned log"}


def create_checklist_item(org):
    audit = AuditFixture(org)
    return {"id": audit.id, "requirementId": audit.requirement["id"]}


STANDARD_BODY = {"template": "ISO", "code": "ISO 9001", "title": "Quality", "version": "2015"}
CHAPTER_BODY = {"code": "2", "title": "Safety"}
REQUIREMENT_BODY = {"code": "2.1", "text": "Wear gloves"}

ROUTE_CASES = [
    RouteCase("PATCH /orgs/{id}", OWNERS, {"name": "Lab 2", "sector": "IT", "timeZone": "UTC"}),
    RouteCase("DELETE /orgs/{id}", OWNERS),
    RouteCase("GET /orgs/{id}/dashboard", ALL_ROLES),
    RouteCase("GET /orgs/{id}/changes", ALL_ROLES),
    RouteCase("GET /orgs/{id}/activity", REVIEWERS),
    RouteCase("GET /orgs/{id}/members", ALL_ROLES),
    RouteCase("PATCH /orgs/{id}/members/{userId}", OWNERS, {"role": "consultant"}),
    RouteCase("DELETE /orgs/{id}/members/{userId}", OWNERS),
    RouteCase(
        "POST /orgs/{id}/invites", OWNERS, lambda *_: {"email": generate_email(), "role": "member"}
    ),
    RouteCase("POST /invites/{id}/resend", OWNERS),
    RouteCase("DELETE /invites/{id}", OWNERS),
    RouteCase("GET /orgs/{id}/standards", ALL_ROLES),
    RouteCase("POST /orgs/{id}/standards", EDITORS, STANDARD_BODY),
    RouteCase("GET /standards/{id}", ALL_ROLES),
    RouteCase("PATCH /standards/{id}", EDITORS, STANDARD_BODY),
    RouteCase("DELETE /standards/{id}", EDITORS),
    RouteCase(
        "POST /standards/{id}/import",
        EDITORS,
        lambda org, _: {"chapters": [CHAPTER_BODY], "requirements": org.build_import_rows(2)},
    ),
    RouteCase("POST /standards/{id}/copy", EDITORS, lambda org, _: {"orgId": org.id}),
    RouteCase("POST /standards/{id}/chapters", EDITORS, CHAPTER_BODY),
    RouteCase("PATCH /chapters/{id}", EDITORS, CHAPTER_BODY),
    RouteCase("DELETE /chapters/{id}", EDITORS),
    RouteCase("POST /chapters/{id}/requirements", EDITORS, REQUIREMENT_BODY),
    RouteCase(
        "PATCH /requirements/{id}",
        EDITORS,
        REQUIREMENT_BODY | {"applicable": False, "notApplicableReason": "Outsourced"},
    ),
    RouteCase("DELETE /requirements/{id}", EDITORS),
    RouteCase("GET /orgs/{id}/tasks", ALL_ROLES),
    RouteCase("POST /orgs/{id}/tasks", EDITORS, build_task_body),
    RouteCase(
        "POST /orgs/{id}/tasks/batch", EDITORS, lambda org, _: {"tasks": [org.build_task_body()]}
    ),
    RouteCase(
        "PATCH /orgs/{id}/tasks/batch",
        EDITORS,
        lambda org, _: {
            "tasks": [{"id": org.create_task()["id"]}],
            "assigneeId": org.owner.id,
            "dueDate": format_due_date(3),
        },
    ),
    RouteCase("GET /tasks/{id}", ALL_ROLES),
    RouteCase("PATCH /tasks/{id}", EDITORS, build_task_body),
    RouteCase("DELETE /tasks/{id}", EDITORS),
    RouteCase(
        "POST /tasks/{id}/transition",
        REVIEWERS,
        lambda _, task: {
            "toStatus": "rejected",
            "comment": "Unsigned",
            "submissionEventId": task["submissionEventId"],
        },
        create_record=lambda org: org.create_submitted_task(),
    ),
    RouteCase("POST /tasks/{id}/comments", REVIEWERS, {"comment": "Any news?"}),
    RouteCase(
        "POST /tasks/{id}/evidence",
        EDITORS,
        multipart_options={"files": {"file": PDF}, "data": {"fileName": "proof.pdf"}},
    ),
    RouteCase("GET /evidence/{id}/content", REVIEWERS),
    RouteCase("DELETE /evidence/{id}", EDITORS),
    RouteCase("GET /orgs/{id}/audits", ALL_ROLES),
    RouteCase("POST /orgs/{id}/audits", EDITORS, build_audit_body),
    RouteCase("GET /audits/{id}", ALL_ROLES),
    RouteCase(
        "PATCH /audits/{id}", EDITORS, lambda org, _: build_audit_body(org) | {"title": "Q2 audit"}
    ),
    RouteCase("DELETE /audits/{id}", EDITORS),
    RouteCase(
        "POST /audits/{id}/close",
        EDITORS,
        {"conclusion": "The system is effective"},
        create_record=lambda org: AuditFixture(org).hold_meetings().record,
    ),
    RouteCase(
        "PATCH /audit-meetings/{id}",
        REVIEWERS,
        lambda org, _: {
            "scheduledAt": "2030-01-07T09:00:00Z",
            "attendeeIds": [org.member.id],
            "agenda": "Scope",
            "minutes": "Agreed",
            "done": True,
        },
    ),
    RouteCase("POST /audits/{id}/findings", REVIEWERS, build_finding_body),
    RouteCase("PATCH /findings/{id}", REVIEWERS, build_finding_body),
    RouteCase("DELETE /findings/{id}", EDITORS),
    RouteCase("POST /findings/{id}/corrective-task", REVIEWERS, build_task_body),
    RouteCase(
        "PUT /audits/{id}/checklist/{requirementId}",
        REVIEWERS,
        {"result": "gap", "note": "Log stops in March"},
        create_record=create_checklist_item,
    ),
    RouteCase("GET /audits/{id}/report.html", REVIEWERS),
    RouteCase("GET /training-sessions/{id}/report.html", REVIEWERS),
    RouteCase("GET /standards/{id}/gap-report.xlsx", REVIEWERS),
    RouteCase("GET /standards/{id}/evidence-archive", REVIEWERS),
    RouteCase("GET /standards/{id}/evidence-archive.zip", REVIEWERS),
    RouteCase("GET /orgs/{id}/training-sessions", ALL_ROLES),
    RouteCase("POST /orgs/{id}/training-sessions", EDITORS, build_training_body),
    RouteCase("GET /training-sessions/{id}", ALL_ROLES),
    RouteCase("PATCH /training-sessions/{id}", EDITORS, build_training_body),
    RouteCase("DELETE /training-sessions/{id}", EDITORS),
    RouteCase("PUT /training-sessions/{id}/attendance/{userId}", EDITORS, {"present": True}),
    RouteCase(
        "POST /training-sessions/{id}/mark-present",
        EDITORS,
        lambda org, _: {"userIds": [org.member.id]},
    ),
    RouteCase(
        "POST /training-sessions/{id}/feedback",
        ALL_ROLES,
        {"rating": 4, "comment": "Clear"},
        create_record=create_training_with_everyone_present,
    ),
]

WRITE_CASES = [case for case in ROUTE_CASES if not case.name.startswith("GET")]
JSON_BODY_CASES = [case for case in ROUTE_CASES if case.body]


def get_case_name(case):
    return case.name
