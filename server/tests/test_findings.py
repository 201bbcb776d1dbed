from functools import partial

import pytest

from tests.support.api import Device, assert_error, assert_invalid_field, read_json
from tests.support.audit import AuditFixture
from tests.support.reports import accept_task
from tests.support.waiting import run_concurrently


@pytest.fixture
def started_task(org, audit):
    """A corrective task that has evidence and can be submitted."""
    task = audit.create_corrective_task(audit.create_finding())
    read_json(org.member.upload(task))
    return read_json(org.member.transition(task, "in_progress"))


def test_each_audit_numbers_its_own_findings(org, audit):
    findings = [audit.create_finding(), audit.create_finding(), AuditFixture(org).create_finding()]
    assert [finding["number"] for finding in findings] == [1, 2, 1]


def test_the_number_of_a_deleted_finding_is_not_reused(org, audit):
    read_json(org.owner.delete(f"/findings/{audit.create_finding()['id']}"))
    assert audit.create_finding()["number"] == 2


def test_concurrent_findings_get_consecutive_numbers(audit):
    audit.create_finding()
    findings = run_concurrently([partial(audit.create_finding, "minor")] * 5)
    assert sorted(finding["number"] for finding in findings) == [2, 3, 4, 5, 6]


def test_a_finding_keeps_the_wording_that_it_was_raised_on(org, audit):
    finding = audit.create_finding()

    read_json(org.owner.patch(f"/requirements/{audit.requirement['id']}", {"text": "Reworded"}))

    assert audit.read()["findings"] == [finding]


def test_moving_a_finding_copies_the_new_requirements_code(org, audit):
    body = {"requirementId": org.create_requirement("2.4")["id"]}
    finding = read_json(org.owner.patch(f"/findings/{audit.create_finding()['id']}", body))
    assert finding["requirementCode"] == "2.4"


def test_a_finding_with_a_corrective_task_keeps_its_requirement(org, started_task):
    body = {"requirementId": org.create_requirement("2.4")["id"]}
    response = org.owner.patch(f"/findings/{started_task['findingId']}", body)
    assert_error(response, 409, "requirement_locked")


def test_a_corrective_task_is_linked_to_its_finding_and_requirement(audit):
    finding = audit.create_finding()

    task = audit.create_corrective_task(finding)

    assert (task["findingId"], task["requirementIds"]) == (finding["id"], [audit.requirement["id"]])
    assert audit.read()["findings"][0]["correctiveTaskId"] == task["id"]


def test_a_corrective_task_cannot_be_unlinked_from_the_requirement(org, started_task):
    response = org.owner.patch(f"/tasks/{started_task['id']}", {"requirementIds": []})
    assert_error(response, 409, "requirement_locked")


def test_the_findings_requirement_counts_towards_the_link_limit(org, audit):
    requirement_ids = org.import_requirements(50)
    response = audit.post_corrective_task(audit.create_finding(), requirementIds=requirement_ids)
    assert_invalid_field(response, "requirementIds")


def test_a_finding_on_a_deleted_requirement_can_get_a_corrective_task(org, audit):
    finding = audit.create_finding()
    read_json(org.owner.delete(f"/requirements/{audit.requirement['id']}"))
    assert audit.create_corrective_task(finding)["requirementIds"] == []


def test_a_second_corrective_task_is_refused(audit, started_task):
    response = audit.post_corrective_task({"id": started_task["findingId"]})
    assert_error(response, 409, "corrective_task_exists")


def test_deleting_the_corrective_task_unlinks_the_finding_on_every_device(org, started_task):
    device = Device(org.auditor, org)

    read_json(org.owner.delete(f"/tasks/{started_task['id']}"))

    assert device.pull()["findings"][started_task["findingId"]]["correctiveTaskId"] is None


def test_deleting_the_finding_keeps_its_task(org, started_task):
    read_json(org.owner.delete(f"/findings/{started_task['findingId']}"))
    assert org.read_task(started_task)["findingId"] is None


@pytest.mark.parametrize("root_cause", [None, "  "])
def test_submitting_a_corrective_task_needs_the_root_cause(org, started_task, root_cause):
    response = org.member.transition(started_task, "submitted", rootCause=root_cause)
    assert_error(response, 422, "root_cause_required")


def test_the_root_cause_is_not_required_again_on_resubmission(org, started_task):
    task = read_json(org.member.transition(started_task, "submitted", rootCause="No rota"))
    read_json(org.auditor.transition(task, "rejected", comment="Unsigned"))

    assert read_json(org.member.transition(task, "submitted"))["rootCause"] == "No rota"


def test_the_next_occurrence_of_a_corrective_task_is_an_ordinary_task(org, audit):
    task = audit.create_corrective_task(audit.create_finding(), recurrence="monthly")
    accept_task(org, task, rootCause="No rota")

    occurrence = org.owner.read(f"{org.path}/tasks")[-1]
    assert occurrence["previousTaskId"] == task["id"]
    assert (occurrence["findingId"], occurrence["rootCause"]) == (None, None)


def test_accepting_a_recurring_corrective_task_makes_the_requirement_compliant(org, audit):
    task = audit.create_corrective_task(audit.create_finding(), recurrence="monthly")
    accept_task(org, task, rootCause="No rota")
    assert org.read_standard()["requirements"][0]["status"] == "compliant"
