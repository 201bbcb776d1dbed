import pytest

from tests.support.api import Device, assert_error, assert_invalid_field, generate_id, read_json
from tests.support.audit import AuditFixture, post_audit
from tests.support.organisation import format_due_date


def test_a_new_audit_is_planned_and_has_four_pending_meetings(org):
    meeting_ids = [generate_id() for _ in range(4)]

    detail = AuditFixture(org, meetingIds=meeting_ids).read()

    assert detail["status"] == "planned"
    assert [(item["id"], item["type"], item["done"]) for item in detail["meetings"]] == [
        (meeting_ids[index], meeting_type, False)
        for index, meeting_type in enumerate(["pre_audit", "internal", "opening", "closing"])
    ]


def test_repeated_meeting_ids_are_refused(org):
    assert_error(post_audit(org, meetingIds=[generate_id()] * 4), 409, "id_conflict")


def test_an_audit_needs_a_standard(org):
    assert_invalid_field(post_audit(org, standardIds=[]), "standardIds")


def test_a_member_cannot_be_the_lead_auditor(org):
    assert_error(post_audit(org, leadAuditorId=org.member.id), 409, "invalid_lead_auditor")


def test_an_audit_whose_lead_was_removed_can_be_edited(org):
    audit = AuditFixture(org, leadAuditorId=org.auditor.id)
    org.remove_member(org.auditor)

    assert read_json(org.owner.patch(audit.path, {"title": "Q2"}))["title"] == "Q2"


def test_a_start_date_after_the_stored_end_date_is_refused(org, audit):
    response = org.owner.patch(audit.path, {"startDate": format_due_date(12)})
    assert_error(response, 422, "invalid_date_range")


@pytest.mark.parametrize(
    ("meeting_type", "expected_status"),
    [("pre_audit", "in_progress"), ("opening", "in_progress"), ("internal", "planned")],
)
def test_only_the_pre_audit_or_opening_meeting_starts_the_audit(
    audit, meeting_type, expected_status
):
    read_json(audit.patch_meeting(meeting_type, done=True))
    assert audit.read()["status"] == expected_status


def test_the_closing_meeting_cannot_be_done_while_planned(audit):
    assert_error(audit.patch_meeting("closing", done=True), 409, "audit_not_started")


def test_done_must_be_a_boolean(audit):
    assert_invalid_field(audit.patch_meeting("opening", done="yes"), "done")


def test_editing_the_minutes_keeps_the_time(audit):
    read_json(audit.patch_meeting("opening", scheduledAt="2030-01-07T09:00:00+05:30"))

    read_json(audit.patch_meeting("opening", minutes="Agreed"))

    assert audit.read_meeting("opening")["scheduledAt"] == "2030-01-07T03:30:00Z"


def test_minutes_hold_50000_characters(audit):
    assert audit.patch_meeting("opening", minutes="x" * 50_000).is_success


def test_overwritten_minutes_are_logged_as_a_conflict(org, audit):
    read_json(audit.patch_meeting("opening", minutes="First", baseValues={"minutes": ""}))

    read_json(audit.patch_meeting("opening", minutes="Second", baseValues={"minutes": ""}))

    [conflict] = org.list_activity("conflict")
    assert conflict.changes == [{"field": "minutes", "old_value": "First", "new_value": "Second"}]


def test_a_member_pulls_only_the_meeting_that_they_are_added_to(org, audit):
    device = Device(org.member, org)
    meeting = read_json(audit.patch_meeting("opening", attendeeIds=[org.member.id]))
    assert list(device.pull()["auditMeetings"]) == [meeting["id"]]


def test_a_meeting_is_deleted_from_the_device_of_a_removed_attendee(org, audit):
    read_json(audit.patch_meeting("opening", attendeeIds=[org.member.id]))
    device = Device(org.member, org)
    read_json(audit.patch_meeting("opening", attendeeIds=[]))
    assert device.pull()["auditMeetings"] == {}


def test_a_member_reads_findings(org, audit):
    finding = audit.create_finding()
    assert org.member.read(audit.path)["findings"] == [finding]


def test_a_member_reads_only_the_meetings_that_they_attend(org, audit):
    meeting = read_json(audit.patch_meeting("opening", attendeeIds=[org.member.id]))
    assert org.member.read(audit.path)["meetings"] == [meeting]


def test_a_member_reads_no_checklist_results(org, audit):
    read_json(audit.put_result(result="gap"))
    assert org.member.read(audit.path)["checklistResults"] == []
    assert Device(org.member, org).records["checklistResults"] == {}


def test_deleting_an_audit_deletes_its_parts(org, audit):
    audit.create_finding()
    read_json(audit.put_result(result="gap"))
    device = Device(org.owner, org)

    read_json(org.owner.delete(audit.path))

    records = device.pull()
    for name in ("audits", "auditMeetings", "findings", "checklistResults"):
        assert records[name] == {}


def test_deleting_an_audit_unlinks_its_corrective_tasks(org, audit):
    task = audit.create_corrective_task(audit.create_finding())
    device = Device(org.owner, org)

    read_json(org.owner.delete(audit.path))

    assert device.pull()["tasks"][task["id"]]["findingId"] is None


def test_a_deleted_standard_leaves_the_scope(org, audit):
    read_json(org.owner.delete(f"/standards/{org.standard['id']}"))
    assert audit.read()["standardIds"] == []


def test_the_next_audit_is_the_first_that_is_neither_closed_nor_past(org):
    def plan_audit(start_in_days, end_in_days):
        dates = {
            "startDate": format_due_date(start_in_days),
            "endDate": format_due_date(end_in_days),
        }
        return AuditFixture(org, **dates)

    plan_audit(-9, -1)
    plan_audit(-5, 3).close()
    plan_audit(9, 9)
    expected = plan_audit(-2, 0)

    assert org.member.read(f"{org.path}/dashboard")["nextAudit"]["id"] == expected.id
    assert org.member.read("/orgs")[0]["nextAudit"]["id"] == expected.id


@pytest.mark.parametrize(
    "send_request",
    [
        lambda audit, other: post_audit(audit.org, standardIds=[other.standard["id"]]),
        lambda audit, other: post_audit(audit.org, leadAuditorId=other.owner.id),
        lambda audit, other: audit.owner.patch(audit.path, {"standardIds": [other.standard["id"]]}),
        lambda audit, other: audit.owner.patch(audit.path, {"leadAuditorId": other.owner.id}),
        lambda audit, other: audit.patch_meeting("opening", attendeeIds=[other.owner.id]),
        lambda audit, other: audit.post_finding(requirementId=other.create_requirement()["id"]),
        lambda audit, other: audit.owner.patch(
            f"/findings/{audit.create_finding()['id']}",
            {"requirementId": other.create_requirement()["id"]},
        ),
        lambda audit, other: audit.post_corrective_task(
            audit.create_finding(), assigneeId=other.owner.id
        ),
        lambda audit, other: audit.put_result(other.create_requirement(), result="gap"),
    ],
)
def test_an_id_from_another_organisation_is_not_found(audit, create_org, send_request):
    assert_error(send_request(audit, create_org()), 404, "not_found")
