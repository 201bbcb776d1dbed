"""A closed audit is reported from its own copies; only its corrective tasks are current."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from tickmark.audits.closing import build_scope
from tickmark.audits.models import Audit, AuditStatus, ChecklistOutcome
from tickmark.audits.queries import get_audit_detail
from tickmark.audits.schemas import AuditDetail, ChecklistResultRecord, ScopeChapter, ScopeStandard
from tickmark.database import match_any
from tickmark.organisations.access import Access
from tickmark.reports.context import ReportContext
from tickmark.reports.rendering import render_html
from tickmark.standards.models import Requirement
from tickmark.tasks.models import Task


@dataclass(frozen=True)
class ChapterCoverage:
    standard: ScopeStandard
    chapter: ScopeChapter
    checked_count: int
    gaps: list[ChecklistResultRecord]


def _list_results_by_chapter(
    access: Access, detail: AuditDetail
) -> dict[UUID | None, list[ChecklistResultRecord]]:
    """List the marked results in order. Those that have left the scope are under None."""
    results = [result for result in detail.checklist_results if result.result]
    if detail.status != AuditStatus.CLOSED:
        positions = access.session.execute(
            select(Requirement.id, Requirement.chapter_id, Requirement.order).where(
                Requirement.standard_id == match_any(detail.standard_ids), Requirement.applicable
            )
        )
        position_by_id = {row.id: (row.chapter_id, row.order) for row in positions}
        for result in results:
            result.chapter_id, result.order = position_by_id.get(result.requirement_id, (None, 0))
    results_by_chapter_id = defaultdict(list)
    for result in sorted(results, key=lambda item: (item.order or 0, item.requirement_code)):
        results_by_chapter_id[result.chapter_id].append(result)
    return results_by_chapter_id


def _list_gaps(results: list[ChecklistResultRecord]) -> list[ChecklistResultRecord]:
    return [result for result in results if result.result == ChecklistOutcome.GAP]


def render_audit_report(access: Access, context: ReportContext, audit: Audit) -> str:
    detail = get_audit_detail(access, audit)
    scope = build_scope(access, audit) if detail.closed_scope is None else detail.closed_scope
    results = _list_results_by_chapter(access, detail)
    task_ids = filter(None, (finding.corrective_task_id for finding in detail.findings))
    tasks = access.session.scalars(select(Task).where(Task.id == match_any(task_ids)))
    coverage = [
        ChapterCoverage(
            standard, chapter, len(results[chapter.id]), _list_gaps(results[chapter.id])
        )
        for standard in scope
        for chapter in standard.chapters
    ]
    return render_html(
        "audit_report.html",
        context,
        audit=detail,
        is_draft=audit.status != AuditStatus.CLOSED,
        scope=scope,
        coverage=coverage,
        gap_count=sum(len(item.gaps) for item in coverage),
        former_gaps=_list_gaps(results[None]),
        task_by_id={task.id: task for task in tasks},
    )
