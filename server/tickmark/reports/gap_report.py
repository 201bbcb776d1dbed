"""A standard's gap report: a summary sheet, and a list that the import can read back."""

from collections.abc import Iterator
from io import BytesIO
from typing import Any
from uuid import UUID

from sqlalchemy import Row, case, func, select
from xlsxwriter import Workbook

from tickmark.database import match_any
from tickmark.evidence.models import Evidence
from tickmark.imports.layout import EXPORTED_LABELS
from tickmark.organisations.access import Access
from tickmark.reports import formatting
from tickmark.reports.context import ReportContext
from tickmark.reports.outline import (
    Compliance,
    OutlineChapter,
    OutlineItem,
    compute_compliance,
    list_requirement_ids,
    load_outline,
)
from tickmark.reports.sheets import CellContent, Sheet, shorten_text
from tickmark.schemas import MAX_TITLE_LENGTH
from tickmark.standards.models import Chapter, Standard
from tickmark.tasks.models import Task, TaskStatus

SUMMARY_HEADER_ROW_NUMBER = 6
SUMMARY_LABELS = [
    "Compliance",
    "Applicable",
    *(chip.label for chip in formatting.REQUIREMENT_CHIPS.values()),
]
SUMMARY_NOTES = (
    "Compliance is compliant requirements out of applicable ones, rounded down.",
    "Non-compliant: a task is rejected or overdue, or a major finding is open.",
)
WIDTH_BY_LIST_LABEL = dict(zip(EXPORTED_LABELS.values(), (26, 13, 50), strict=True)) | {
    "Status": 16,
    "Reason if not applicable": 28,
    "Tasks": 60,
    "Assignees": 24,
    "Due dates": 18,
    "Next due": 13,
    "Evidence files": 16,
}


# The columns of _load_linked_tasks.
LinkedTask = Row[Any]


def _load_linked_tasks(access: Access, requirement_ids: list[UUID]) -> dict[UUID, list[LinkedTask]]:
    """List unfinished tasks by due date, then accepted ones from the latest."""
    # Columns only: ORM objects take longer to build than the workbook takes to write.
    links = (
        select(
            func.unnest(Task.requirement_ids).label("requirement_id"),
            Task.title,
            Task.status,
            Task.assignee_id,
            Task.due_date,
            Task.created_at,
            func.count(Evidence.id).label("evidence_count"),
        )
        .outerjoin(Evidence, Evidence.task_id == Task.id)
        .where(Task.org_id == access.org_id)
        .group_by(Task.id)
        .subquery()
    )
    unfinished_due_date = case((links.c.status != TaskStatus.ACCEPTED, links.c.due_date))
    query = (
        select(links)
        .where(links.c.requirement_id == match_any(requirement_ids))
        .order_by(unfinished_due_date.nulls_last(), links.c.due_date.desc(), links.c.created_at)
    )
    tasks_by_requirement_id: dict[UUID, list[LinkedTask]] = {key: [] for key in requirement_ids}
    for task in access.session.execute(query):
        tasks_by_requirement_id[task.requirement_id].append(task)
    return tasks_by_requirement_id


def _format_chapter(chapter: Chapter) -> str:
    """The import splits "MOM: Medication" into a code and a title, up to MAX_TITLE_LENGTH."""
    label = f"{chapter.code}: {chapter.title}" if chapter.code else chapter.title
    return shorten_text(label, MAX_TITLE_LENGTH)


def _build_summary_row(label: str, compliance: Compliance, style_prefix: str) -> list[CellContent]:
    percent = compliance.percent
    counts = [compliance.count_by_status[status] for status in formatting.REQUIREMENT_CHIPS]
    return [
        (label, f"{style_prefix}text"),
        ("—" if percent is None else percent / 100, f"{style_prefix}percentage"),
        *((count, f"{style_prefix}count") for count in [compliance.applicable_count, *counts]),
    ]


def _write_summary(
    workbook: Workbook, context: ReportContext, standard: Standard, outline: list[OutlineChapter]
) -> None:
    widths = [56, *(16 for _ in SUMMARY_LABELS)]
    sheet = Sheet(workbook, "Summary", widths, SUMMARY_HEADER_ROW_NUMBER)
    total = compute_compliance(outline)
    name_parts = [context.organisation_name, standard.code, standard.title, standard.version]
    figures = f"{total.compliant_count:,} of {total.applicable_count:,} compliant"
    created_at = formatting.format_instant(context.created_at, context.time_zone)
    title_lines = [
        (" · ".join(filter(None, name_parts)), "subtitle"),
        (f"{formatting.format_percent(total.percent)} · {figures}", "subtitle"),
        (f"Created by {context.author_name} on {created_at} ({context.time_zone})", "caption"),
        ("", "caption"),
    ]
    sheet.append_line(("Gap report", "page_title"), height=28)
    for line in title_lines:
        sheet.append_line(line)
    sheet.append_row([("Chapter", "header"), *((name, "count_header") for name in SUMMARY_LABELS)])
    for section in outline:
        label = _format_chapter(section.chapter)
        sheet.append_row(_build_summary_row(label, compute_compliance([section]), ""))
    sheet.append_row(_build_summary_row("All chapters", total, "total_"))
    for note in ("", *SUMMARY_NOTES):
        sheet.append_line((note, "caption"))


def _join_lines(lines: list[str]) -> str:
    """Number several lines, so that a task's title, assignee and date can be matched up."""
    if len(lines) == 1:
        return lines[0]
    return "\n".join(f"({number}) {line}" for number, line in enumerate(lines, start=1))


def _format_task(context: ReportContext, task: LinkedTask) -> str:
    states = ", ".join(
        chip.label for chip in formatting.list_task_chips(task.status, task.due_date, context.today)
    )
    return f"{task.title} · {states.capitalize()}"


def _build_list_row(
    context: ReportContext, chapter: Chapter, item: OutlineItem, tasks: list[LinkedTask]
) -> list[CellContent]:
    chip = formatting.REQUIREMENT_CHIPS[item.status]
    pending_dates = [task.due_date for task in tasks if task.status != TaskStatus.ACCEPTED]
    return [
        (_format_chapter(chapter), "text"),
        (item.requirement.code, "code"),
        (item.requirement.text, "text"),
        (chip.label, f"{chip.tone}_tone"),
        (item.requirement.not_applicable_reason, "text"),
        (_join_lines([_format_task(context, task) for task in tasks]), "text"),
        (_join_lines([context.get_name(task.assignee_id) for task in tasks]), "text"),
        (_join_lines([formatting.format_date(task.due_date) for task in tasks]), "text"),
        (min(pending_dates, default=None), "date"),
        (sum(task.evidence_count for task in tasks), "count"),
    ]


def _generate_workbook(
    context: ReportContext,
    standard: Standard,
    outline: list[OutlineChapter],
    links: dict[UUID, list[LinkedTask]],
) -> Iterator[bytes]:
    output = BytesIO()
    workbook = Workbook(output, {"in_memory": True})
    workbook.set_properties({"author": "Tickmark"})
    _write_summary(workbook, context, standard, outline)

    sheet = Sheet(workbook, "Requirements", list(WIDTH_BY_LIST_LABEL.values()), 1)
    sheet.worksheet.autofilter(0, 0, len(links), len(WIDTH_BY_LIST_LABEL) - 1)
    sheet.append_row([(label, "header") for label in WIDTH_BY_LIST_LABEL])
    for section in outline:
        for item in section.items:
            row = _build_list_row(context, section.chapter, item, links[item.requirement.id])
            sheet.append_row(row)

    workbook.close()
    yield output.getvalue()


def load_gap_report(access: Access, context: ReportContext, standard: Standard) -> Iterator[bytes]:
    """Query now, and write the workbook on iteration: that is slower, and needs no connection."""
    outline = load_outline(access, standard.id)
    links = _load_linked_tasks(access, list_requirement_ids(outline))
    return _generate_workbook(context, standard, outline, links)
