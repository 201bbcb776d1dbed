from uuid import UUID

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import ProgrammingError

from tests.support.api import assert_invalid_field, read_json
from tests.support.routes import WRITE_CASES, get_case_name
from tickmark.activity.models import Activity
from tickmark.activity.queries import PAGE_SIZE

# A comment changes nothing, and a deleted organisation has no log.
UNLOGGED_ROUTES = {"POST /tasks/{id}/comments", "DELETE /orgs/{id}"}
LOGGED_CASES = [case for case in WRITE_CASES if case.name not in UNLOGGED_ROUTES]


def read_page(org, **parameters):
    return org.owner.read(f"{org.path}/activity", **parameters)


def read_latest_entry(org):
    return read_page(org)["entries"][0]


def get_values(entry):
    return {item["field"]: (item["oldValue"], item["newValue"]) for item in entry["changes"]}


def rename_requirements(org, requirement_count):
    """Log one entry per requirement, and two for the imports."""
    rows = org.build_import_rows(requirement_count)
    read_json(org.post_import(rows))
    read_json(org.post_import([row | {"text": "Reworded"} for row in rows]))


@pytest.mark.parametrize("case", LOGGED_CASES, ids=get_case_name)
def test_every_write_is_logged_with_its_author(org, case):
    author = org.add_member("owner")
    read_json(author.send(**case.build_request(org)))
    entry = read_latest_entry(org)
    assert (entry["byUserId"], entry["byUserName"]) == (author.id, "Asha Rao")


def test_a_role_change_has_both_roles(org):
    org.change_role(org.member, "auditor")
    entry = read_latest_entry(org)
    assert (entry["recordId"], get_values(entry)) == (
        org.member.id,
        {"role": ("member", "auditor")},
    )


def test_a_not_applicable_decision_has_its_reason_and_standard(org):
    body = {"applicable": False, "notApplicableReason": "Outsourced"}
    read_json(org.owner.patch(f"/requirements/{org.create_requirement()['id']}", body))
    entry = read_latest_entry(org)
    assert (entry["recordLabel"], entry["parentLabel"]) == ("1.1", "QMS Quality")
    assert get_values(entry) == {
        "applicable": (True, False),
        "notApplicableReason": (None, "Outsourced"),
    }


def test_a_severity_change_has_both_severities(org, audit):
    read_json(org.auditor.patch(f"/findings/{audit.create_finding()['id']}", {"severity": "minor"}))
    assert get_values(read_latest_entry(org)) == {"severity": ("major", "minor")}


def test_a_deleted_finding_keeps_its_severity_and_description(org, audit):
    read_json(org.owner.delete(f"/findings/{audit.create_finding()['id']}"))
    assert get_values(read_latest_entry(org)) == {
        "severity": ("major", None),
        "description": ("No readings for 11 days", None),
    }


def test_a_rejection_has_its_comment(org):
    read_json(org.auditor.transition(org.create_submitted_task(), "rejected", comment="Unsigned"))
    assert get_values(read_latest_entry(org)) == {
        "status": ("submitted", "rejected"),
        "comment": (None, "Unsigned"),
    }


def test_an_overwritten_task_edit_outlives_the_task(org):
    task = org.create_task()
    for title in ("First", "Second"):
        body = {"title": title, "baseValues": {"title": task["title"]}}
        read_json(org.owner.patch(f"/tasks/{task['id']}", body))
    read_json(org.owner.delete(f"/tasks/{task['id']}"))

    deletion, conflict = read_page(org)["entries"][:2]

    assert (deletion["activityType"], deletion["recordLabel"]) == ("deleted", "Second")
    assert (conflict["activityType"], get_values(conflict)) == (
        "conflict",
        {"title": ("First", "Second")},
    )


def test_a_linked_requirement_keeps_its_code_after_its_standard_is_deleted(org):
    requirement = org.create_requirement("4.2")
    org.create_task(requirementIds=[requirement["id"]])
    read_json(org.owner.delete(f"/standards/{org.standard['id']}"))
    assert read_page(org)["entries"][1]["labelById"] == {requirement["id"]: "4.2"}


def test_removed_evidence_keeps_its_name_and_task(org):
    evidence = read_json(org.member.upload(org.create_task()))
    read_json(org.member.delete(f"/evidence/{evidence['id']}"))
    entry = read_latest_entry(org)
    assert (entry["recordLabel"], entry["parentLabel"]) == ("proof.pdf", "Calibrate the balance")


def test_a_batch_of_new_tasks_is_one_entry(org):
    read_json(org.post_tasks([{}] * 3))
    [entry] = [item for item in read_page(org)["entries"] if item["recordType"] == "tasks"]
    assert get_values(entry) == {"taskCount": (None, 3)}


@pytest.mark.parametrize(("verb", "expected"), [("accept", "accepted"), ("decline", "declined")])
def test_an_answered_invite_is_not_logged_as_deleted(org, create_user, verb, expected):
    invitee = create_user()
    read_json(invitee.post(f"/invites/{org.create_invite(invitee.email)['id']}/{verb}"))
    entries = [item for item in read_page(org)["entries"] if item["recordType"] == "invites"]
    assert [entry["activityType"] for entry in entries] == [expected, "created"]


def test_a_refused_write_is_not_logged(org):
    task = org.create_task()
    page = read_page(org)
    org.member.transition(task, "accepted")
    assert read_page(org) == page


def test_pages_neither_repeat_nor_skip_while_the_log_grows(org):
    rename_requirements(org, PAGE_SIZE)
    first_page = read_page(org)
    org.create_task()

    second_page = read_page(org, cursor=first_page["nextCursor"])

    ids = [entry["id"] for entry in first_page["entries"] + second_page["entries"]]
    assert ids == list(range(ids[0], ids[-1] - 1, -1))
    assert (second_page["entries"][-1]["recordType"], second_page["nextCursor"]) == (
        "organisations",
        None,
    )


def test_a_page_holds_only_its_own_organisation(org, create_org):
    other = create_org(org.owner, name="Other Lab")
    entries = read_page(org, cursor=read_latest_entry(other)["id"] + 1)["entries"]
    assert {entry["recordId"] for entry in entries} == {org.id, org.owner.id}


@pytest.mark.parametrize("cursor", ["x", "-1", "9" * 19])
def test_a_malformed_cursor_is_refused(org, cursor):
    assert_invalid_field(org.owner.get(f"{org.path}/activity", params={"cursor": cursor}), "cursor")


@pytest.mark.parametrize("statement", [delete(Activity), update(Activity).values(parent_label="")])
def test_entries_cannot_be_deleted_or_relabelled(org, engine, statement):
    with pytest.raises(ProgrammingError, match="append-only"), engine.begin() as connection:
        connection.execute(statement.filter_by(org_id=UUID(org.id)))
