import pytest

from tests.support.api import assert_error, read_json
from tests.support.audit import AuditFixture


def test_closing_needs_the_closing_meeting(audit):
    read_json(audit.patch_meeting("opening", done=True))
    assert_error(audit.post_close(), 409, "closing_meeting_required")


def test_closing_needs_a_corrective_task_for_each_major_finding(audit):
    audit.create_corrective_task(audit.create_finding())
    audit.create_finding()
    assert_error(audit.hold_meetings().post_close(), 409, "corrective_task_required")


def test_a_minor_finding_needs_no_corrective_task(audit):
    audit.create_finding("minor")
    assert audit.close()["status"] == "closed"


def test_an_auditor_closes_the_audit_that_they_lead(org):
    audit = AuditFixture(org, leadAuditorId=org.auditor.id).hold_meetings()
    assert read_json(org.auditor.post(f"{audit.path}/close"))["closedBy"] == org.auditor.id


def test_a_lead_auditor_who_became_a_member_cannot_close(org):
    audit = AuditFixture(org, leadAuditorId=org.auditor.id).hold_meetings()
    org.change_role(org.auditor, "member")
    assert_error(org.auditor.post(f"{audit.path}/close"), 403, "role_forbidden")


def test_starting_and_closing_are_in_the_activity_log(org, audit):
    audit.close()

    entries = org.list_activity("fields_changed")

    changes = [entry.changes[0] for entry in entries if entry.record_type == "audits"]
    assert [change["new_value"] for change in changes] == ["in_progress", "closed"]


@pytest.mark.parametrize(
    "send_request",
    [
        lambda audit, _: audit.owner.patch(audit.path, {"title": "Q2"}),
        lambda audit, _: audit.owner.delete(audit.path),
        lambda audit, _: audit.post_close(),
        lambda audit, _: audit.patch_meeting("closing", done=False),
        lambda audit, _: audit.post_finding(),
        lambda audit, _: audit.put_result(result="gap"),
        lambda audit, finding: audit.owner.patch(
            f"/findings/{finding['id']}", {"severity": "major"}
        ),
        lambda audit, finding: audit.owner.delete(f"/findings/{finding['id']}"),
        lambda audit, finding: audit.post_corrective_task(finding),
    ],
)
def test_a_closed_audit_is_read_only(audit, send_request):
    finding = audit.create_finding("minor")
    audit.close()
    assert_error(send_request(audit, finding), 409, "audit_closed")


def test_closing_copies_the_scope_with_its_applicable_requirements(org, audit):
    _, _, excluded_id = org.import_requirements(3)
    body = {"applicable": False, "notApplicableReason": "Outsourced"}
    read_json(org.owner.patch(f"/requirements/{excluded_id}", body))

    [standard] = audit.close()["closedScope"]

    assert standard["title"] == org.standard["title"]
    assert standard["chapters"] == [
        {"id": org.chapter["id"], "code": "1", "title": "General", "requirementCount": 2}
    ]


def test_closing_gives_a_position_only_to_results_that_are_in_scope(org, audit):
    deleted = org.create_requirement("1.9")
    for requirement in (audit.requirement, deleted):
        read_json(audit.put_result(requirement, result="gap"))
    read_json(org.owner.delete(f"/requirements/{deleted['id']}"))

    audit.close()

    results = audit.read()["checklistResults"]
    chapter_ids = {result["requirementCode"]: result["chapterId"] for result in results}
    assert chapter_ids == {"1.1": org.chapter["id"], "1.9": None}


def test_deleting_its_standard_leaves_a_closed_audit_unchanged(org, audit):
    audit.create_corrective_task(audit.create_finding())
    read_json(audit.put_result(result="gap", note="Log stops in March"))
    audit.close()
    expected = audit.read()

    read_json(org.owner.delete(f"/standards/{org.standard['id']}"))

    assert audit.read() == expected


def test_a_major_finding_stays_open_after_closing(org, audit):
    audit.create_corrective_task(audit.create_finding())
    audit.close()
    assert org.read_standard()["requirements"][0]["status"] == "non_compliant"


def test_the_corrective_task_of_a_major_finding_cannot_be_deleted_after_closing(org, audit):
    task = audit.create_corrective_task(audit.create_finding())
    audit.close()
    assert_error(org.owner.delete(f"/tasks/{task['id']}"), 409, "corrective_task_locked")


def test_the_corrective_task_of_a_minor_finding_can_be_deleted_after_closing(org, audit):
    task = audit.create_corrective_task(audit.create_finding("minor"))
    audit.close()
    assert org.owner.delete(f"/tasks/{task['id']}").status_code == 204


def test_an_organisation_with_a_closed_audit_can_be_deleted(org, audit):
    audit.create_corrective_task(audit.create_finding())
    audit.close()
    assert org.owner.delete(org.path).status_code == 204
