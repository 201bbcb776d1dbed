"""Runs the case table that the app's tests also run."""

import json
from uuid import UUID, uuid4

import pytest

from tests.support.api import generate_id, get_outcome, read_json
from tests.support.audit import AuditFixture
from tests.support.database import SERVER_DIRECTORY
from tests.support.organisation import format_due_date
from tickmark.organisations.permissions import ALLOWED_ROLES

CASES = json.loads((SERVER_DIRECTORY.parent / "test-data/rule-cases.json").read_text("utf-8"))


def parametrize_cases(table_name):
    return pytest.mark.parametrize("case", CASES[table_name], ids=lambda case: case["name"])


@parametrize_cases("requirementStatus")
def test_requirement_status(org, case):
    requirement = org.create_requirement()
    for linked in case["tasks"]:
        task = org.create_task(requirementIds=[requirement["id"]])
        due_date = format_due_date(linked["dueInDays"])
        org.set_task_columns(task, status=linked["status"], due_date=due_date)
        if linked.get("isOccurrence"):
            org.set_task_columns(task, previous_task_id=uuid4())
    for finding in case.get("findings", []):
        audit = AuditFixture(org)
        created = audit.create_finding(finding["severity"], requirementId=requirement["id"])
        if finding["taskStatus"]:
            task = audit.create_corrective_task(created)
            org.set_task_columns(task, status=finding["taskStatus"])

    assert org.read_standard()["requirements"][0]["status"] == case["expected"]


@parametrize_cases("percentage")
def test_percentage_is_the_same_on_every_route(org, case):
    compliant_count = case["compliantCount"]
    applicable_count = compliant_count + case["otherCount"]
    ids = org.import_requirements(applicable_count + case["notApplicableCount"])
    for start in range(0, compliant_count, 50):
        task = org.create_task(requirementIds=ids[:compliant_count][start : start + 50])
        org.set_task_columns(task, status="accepted")
    for requirement_id in ids[applicable_count:]:
        body = {"applicable": False, "notApplicableReason": "No blood bank"}
        read_json(org.owner.patch(f"/requirements/{requirement_id}", body))

    percentages = {
        org.read_standard()["percent"],
        org.owner.read(f"{org.path}/standards")[0]["percent"],
        org.owner.read(f"{org.path}/dashboard")["overallPercent"],
        org.owner.read("/orgs")[0]["overallPercent"],
    }

    assert percentages == {case["expected"]}


@parametrize_cases("transitions")
def test_transition(org, case):
    caller = org.add_member(case["role"])
    task = org.create_task()
    for _ in range(case["evidenceCount"]):
        read_json(org.owner.upload(task))
    submission_event_id = uuid4()
    org.set_task_columns(
        task,
        status=case["fromStatus"],
        assignee_id=UUID(caller.id if case["isAssignee"] else org.member.id),
        submitted_by=UUID(caller.id if case["isSubmitter"] else org.member.id),
        submission_event_id=submission_event_id,
    )
    judged_id = str(submission_event_id) if case["isCurrentSubmission"] else generate_id()

    response = caller.transition(
        task, case["toStatus"], comment=case["comment"], submissionEventId=judged_id
    )

    assert get_outcome(response) == case["expectedError"]
    expected_status = case["fromStatus"] if case["expectedError"] else case["toStatus"]
    assert org.read_task(task)["status"] == expected_status


def test_permission_table():
    expected = {case["action"]: set(case["allowedRoles"]) for case in CASES["permissions"]}
    assert expected == ALLOWED_ROLES
