from datetime import datetime
from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

import pytest

from tests.support.api import read_json
from tests.support.previews import list_errors, list_rows, read_preview
from tests.support.reports import (
    download_gap_report,
    mark_not_applicable,
    prove_requirements,
    read_gap_report,
    rename_user,
)


def list_requirement_rows(org):
    header, *rows = read_gap_report(org)["Requirements"].values
    return [dict(zip(header, row, strict=True)) for row in rows]


def read_summary_row(org, label):
    return next(row[1:] for row in read_gap_report(org)["Summary"].values if row[0] == label)


def create_requirement_with_text(org, text):
    body = {"code": "1.1", "text": text}
    return read_json(org.owner.post(f"/chapters/{org.chapter['id']}/requirements", body))


def test_the_totals_equal_the_dashboard(org, audit):
    compliant, failing, started, excluded, _ = (org.create_requirement(str(n)) for n in range(5))
    prove_requirements(org, [compliant, failing, excluded])
    audit.create_finding(requirementId=failing["id"])
    org.create_task(requirementIds=[started["id"]])
    mark_not_applicable(org, excluded)

    progress = org.owner.read(f"{org.path}/dashboard")["standards"][0]
    names = ("applicable", "compliant", "inProgress", "nonCompliant", "notStarted")
    expected = (progress["percent"] / 100, *(progress[f"{name}Count"] for name in names), 1)
    assert read_summary_row(org, "All chapters") == expected == (0.25, 4, 1, 1, 1, 1, 1)


@pytest.mark.parametrize(
    ("compliant_count", "other_count", "excluded_count", "expected"),
    [(3, 0, 1, 1), (199, 1, 0, 0.99), (29, 71, 0, 0.29), (0, 0, 2, "—")],
)
def test_a_percentage_rounds_down_and_omits_what_does_not_apply(
    org, compliant_count, other_count, excluded_count, expected
):
    compliant_ids = org.import_requirements(compliant_count + other_count)[:compliant_count]
    org.set_task_columns(
        org.create_task(), status="accepted", requirement_ids=list(map(UUID, compliant_ids))
    )
    for _ in range(excluded_count):
        mark_not_applicable(org, org.create_requirement())
    assert read_summary_row(org, "1: General")[0] == expected


def test_a_row_describes_its_requirement_and_tasks(org):
    rename_user(org.member, "प्रिया Müller")
    requirement = org.create_requirement()
    org.create_task(title="Renew", dueDate="2999-03-01", requirementIds=[requirement["id"]])
    prove_requirements(org, [requirement], ["a.pdf", "b.pdf"], title="Sign", dueDate="2999-01-01")

    assert list_requirement_rows(org) == [
        {
            "Chapter": "1: General",
            "Code": "1.1",
            "Requirement": "Keep records",
            "Status": "In progress",
            "Reason if not applicable": None,
            "Tasks": "(1) Renew · Open\n(2) Sign · Accepted",
            "Assignees": "(1) प्रिया Müller\n(2) प्रिया Müller",
            "Due dates": "(1) 1 Mar 2999\n(2) 1 Jan 2999",
            "Next due": datetime.fromisoformat("2999-03-01"),
            "Evidence files": 2,
        }
    ]


def test_unfinished_tasks_come_first_and_accepted_ones_from_the_latest(org):
    requirement_ids = org.import_requirements(1)
    for day, status in enumerate(["accepted", "accepted", "open", "open"], start=1):
        task = org.create_task(dueDate=f"2999-01-0{day}", requirementIds=requirement_ids)
        org.set_task_columns(task, status=status)

    lines = list_requirement_rows(org)[0]["Due dates"].split("\n")

    assert [line.split()[1] for line in lines] == ["3", "4", "2", "1"]


def test_a_task_of_two_requirements_counts_its_files_once_in_each(org):
    prove_requirements(
        org, [org.create_requirement(), org.create_requirement()], ["a.pdf", "b.pdf"]
    )
    assert [row["Evidence files"] for row in list_requirement_rows(org)] == [2, 2]


def test_a_requirement_that_does_not_apply_has_its_reason(org):
    mark_not_applicable(org, org.create_requirement(), "No blood bank")
    (row,) = list_requirement_rows(org)
    assert (row["Status"], row["Reason if not applicable"]) == ("Not applicable", "No blood bank")


def test_codes_stay_text_and_keep_their_order(org):
    codes = ["1.2", "1.10", "COP.2.a", "COP.10.a"]
    for code in codes:
        org.create_requirement(code)
    assert [row["Code"] for row in list_requirement_rows(org)] == codes


def test_the_header_is_frozen_and_filters_every_row(org):
    org.import_requirements(3)
    sheet = read_gap_report(org)["Requirements"]
    assert (sheet.freeze_panes, sheet.auto_filter.ref) == ("A2", "A1:J4")


def test_a_row_is_tall_enough_for_its_lines(org):
    create_requirement_with_text(org, "First\nSecond\nThird")
    assert read_gap_report(org)["Requirements"].row_dimensions[2].height >= 3 * 15


@pytest.mark.parametrize(
    "text", ["=1+1", "+1", "-1", "@SUM(A1)", "#N/A", "<b>x</b>", "<r>a & b</r>"]
)
def test_text_stays_text(org, text):
    create_requirement_with_text(org, text)
    cell = read_gap_report(org)["Requirements"]["C2"]
    assert (cell.value, cell.data_type) == (text, "s")


def test_no_field_becomes_a_formula(create_org):
    org = create_org(name="=1+1")
    read_json(org.owner.patch(f"/chapters/{org.chapter['id']}", {"code": "=1+1"}))
    rename_user(org.member, "=1+1")
    requirement = org.create_requirement("=1+1")
    org.create_task(title="=1+1", requirementIds=[requirement["id"]])
    mark_not_applicable(org, requirement, "=1+1")
    with ZipFile(BytesIO(download_gap_report(org))) as archive:
        assert not any(b"</f>" in archive.read(name) for name in archive.namelist())


def test_characters_that_xml_cannot_hold_become_spaces(org):
    create_requirement_with_text(org, "a\x07b\x0bc\uffffd\ne")
    assert list_requirement_rows(org)[0]["Requirement"] == "a b c d\ne"


def test_a_cell_is_truncated_at_the_limit_of_excel(org):
    task_fields = {"title": "😀" * 120, "requirementIds": [org.create_requirement()["id"]]}
    read_json(org.post_tasks([task_fields] * 140))
    tasks = list_requirement_rows(org)[0]["Tasks"]
    assert tasks.endswith("…")
    assert len(tasks.encode("utf-16-le")) // 2 in (32_766, 32_767)


@pytest.mark.parametrize("codes", [["1.1", "1.10", "1.10"], ["1", "2"], ["GOV", "HR-a"], ["A1"]])
def test_the_report_imports_again_with_the_proposed_choices(org, codes):
    for code in codes:
        prove_requirements(org, [org.create_requirement(code)])
    for number in range(2, 8):
        body = {"code": str(number), "title": "Empty"}
        read_json(org.owner.post(f"/standards/{org.standard['id']}/chapters", body))

    preview = read_preview(org.owner, download_gap_report(org))

    assert list_rows(preview) == [(code, "Keep records", "1: General") for code in codes]
    assert list_errors(preview) == [(1, "table_header")]


@pytest.mark.parametrize("text", ["=1+1", "प्रमाण पत्र é\nSecond line", "_x0041_"])
def test_text_imports_again_unchanged(org, text):
    create_requirement_with_text(org, text)
    assert read_preview(org.owner, download_gap_report(org))["rows"][0]["text"] == text


def test_the_longest_chapter_name_imports_again(org):
    org.create_requirement()
    body = {"code": "C" * 64, "title": "T" * 200}
    read_json(org.owner.patch(f"/chapters/{org.chapter['id']}", body))
    assert len(read_preview(org.owner, download_gap_report(org))["rows"]) == 1
