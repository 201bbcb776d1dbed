import pytest

from tests.support.api import assert_invalid_field, read_json
from tests.support.audit import AuditFixture
from tests.support.reports import (
    MARKUP,
    Page,
    accept_task,
    assert_markup_is_text,
    download_file,
    get_file_name,
    mark_not_applicable,
    rename_user,
)
from tickmark.clock import get_now


def download_report(audit):
    return download_file(audit.owner, f"{audit.path}/report.html")


def read_report(audit):
    return Page(download_report(audit).text)


def test_an_audit_that_is_not_closed_is_a_draft(audit):
    assert "Draft audit report" in read_report(audit).text


def test_a_closed_audit_is_not_a_draft(audit):
    audit.close()
    assert "Draft" not in download_report(audit).text


def test_closing_stores_the_conclusion(audit):
    assert audit.close(conclusion="Ready for assessment")["conclusion"] == "Ready for assessment"


def test_a_conclusion_past_the_limit_leaves_the_audit_open(audit):
    assert_invalid_field(audit.hold_meetings().post_close(conclusion="x" * 10_001), "conclusion")
    assert audit.read()["status"] == "in_progress"


def test_the_report_gives_the_conclusion(audit):
    audit.close(conclusion="Ready for assessment")
    assert "conclusion Ready for assessment" in read_report(audit).text


def test_the_scope_names_editions_the_lead_auditor_and_the_dates(org):
    standard = org.create_standard(code="ISO 9001", version="2015")
    rename_user(org.auditor, "प्रिया Müller")
    audit = AuditFixture(
        org,
        standardIds=[standard["id"]],
        leadAuditorId=org.auditor.id,
        startDate="2030-01-07",
        endDate="2030-01-09",
    )
    expected = "ISO 9001 · Quality · 2015 Lead auditor प्रिया Müller Dates 7 Jan 2030 to 9 Jan 2030"
    assert expected in read_report(audit).text


def test_a_meeting_has_its_attendees_and_minutes(org, audit):
    rename_user(org.member, "José")
    audit.patch_meeting("opening", attendeeIds=[org.member.id], minutes="Scope agreed", done=True)
    assert "Held Attendees (1) José Minutes Scope agreed" in read_report(audit).text


def test_attendees_are_sorted_by_name(org, audit):
    rename_user(org.member, "Zoë")
    rename_user(org.auditor, "anil")
    audit.patch_meeting("opening", attendeeIds=[org.member.id, org.auditor.id])
    assert "anil , Zoë" in read_report(audit).text


def test_times_are_in_the_time_zone_of_the_organisation(create_org):
    audit = AuditFixture(create_org(timeZone="Asia/Kolkata"))
    audit.patch_meeting("opening", scheduledAt="2030-01-07T19:00:00Z")
    assert "Opening meeting 8 Jan 2030, 00:30" in read_report(audit).text


def test_a_removed_member_keeps_their_name(org, audit):
    rename_user(org.member, "José")
    audit.patch_meeting("opening", attendeeIds=[org.member.id])
    org.remove_member(org.member)
    assert "José" in read_report(audit).text


def test_coverage_counts_marked_applicable_requirements(org, audit):
    conforming, gap, noted, excluded = (org.create_requirement(f"1.{n}") for n in range(4))
    audit.put_result(conforming, result="conforming")
    audit.put_result(gap, result="gap")
    audit.put_result(noted, note="Ask again")
    mark_not_applicable(org, excluded)
    assert "1 General 2 of 3 1 1 All chapters 2 of 3 1 1" in read_report(audit).text


def test_gaps_keep_the_order_of_the_requirements(org, audit):
    requirements = [org.create_requirement(code) for code in ("1.2", "1.10")]
    for requirement in reversed(requirements):
        audit.put_result(requirement, result="gap", note="Unsigned")
    assert "1.2 Keep records Unsigned 1.10 Keep records Unsigned" in read_report(audit).text


def test_a_gap_that_left_the_scope_is_listed_separately(org, audit):
    audit.put_result(result="gap")
    mark_not_applicable(org, audit.requirement)
    assert "No longer in scope, and not counted 1.1" in read_report(audit).text


def test_a_finding_has_its_requirement_root_cause_and_corrective_task(org, audit):
    task = audit.create_corrective_task(audit.create_finding(), dueDate="2999-01-08")
    accept_task(org, task, rootCause="Nobody owned the log")
    text = read_report(audit).text
    assert "Finding 1 Major" in text
    assert (
        "Requirement 1.1 Keep records Found No readings for 11 days Root cause Nobody owned the log"
        " Corrective task Restart the log Asha Rao · Due 8 Jan 2999 Accepted"
    ) in text


def test_an_overdue_corrective_task_is_marked_overdue(org, audit):
    task = audit.create_corrective_task(audit.create_finding())
    org.set_task_columns(task, due_date="2020-01-01")
    assert "Due 1 Jan 2020 Open Overdue" in read_report(audit).text


def test_a_closed_audit_outlives_its_standard(org, audit):
    audit.put_result(result="gap")
    audit.create_finding("minor")
    audit.close()
    expected = read_report(audit).text.split("Created by")[0]

    read_json(org.owner.delete(f"/standards/{org.standard['id']}"))

    assert read_report(audit).text.split("Created by")[0] == expected


def test_markup_stays_text(create_org):
    audit = AuditFixture(create_org(name=MARKUP), title=MARKUP)
    audit.put_result(result="gap", note=MARKUP)
    audit.create_corrective_task(audit.create_finding(description=MARKUP), title=MARKUP)
    audit.patch_meeting("opening", agenda=MARKUP, minutes=MARKUP)
    audit.close(conclusion=MARKUP)
    assert_markup_is_text(read_report(audit), 9)


@pytest.mark.parametrize("reference", ["src=", "href=", "url(", "@import"])
def test_the_page_refers_to_no_resource(audit, reference):
    assert reference not in download_report(audit).text


def test_the_file_name_is_readable_and_safe(org):
    audit = AuditFixture(org, title='Q1/Q2 "आंतरिक" audit\r\n[é]')
    expected = f"Draft audit report - Q1 Q2 आंतरिक audit é - {get_now().date()}.html"
    assert get_file_name(download_report(audit)) == expected


def test_the_query_count_is_independent_of_the_finding_count(audit, count_queries):
    audit.create_corrective_task(audit.create_finding())
    expected = count_queries(lambda: download_report(audit))
    for _ in range(3):
        audit.create_corrective_task(audit.create_finding())
    assert count_queries(lambda: download_report(audit)) == expected
