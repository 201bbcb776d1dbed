"""Loads the records of an evidence archive before streaming starts."""

from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, or_, select

from tickmark.evidence.models import Evidence
from tickmark.evidence.storage import get_file_path
from tickmark.organisations.access import Access
from tickmark.reports.context import ReportContext
from tickmark.reports.file_names import (
    NameAllocator,
    build_download_name,
    sanitise_name,
    split_extension,
)
from tickmark.reports.outline import OutlineChapter, load_outline
from tickmark.standards.models import Chapter, Standard
from tickmark.sync.records import build_not_found_error
from tickmark.tasks.models import Task, TaskEvent, TaskStatus

# A path has at most 142 UTF-16 code units, which leaves 117 of Windows' 259 for the directory that
# it is extracted to. 70 code units are at most 210 bytes, and Linux allows 255 in a name.
MAX_CHAPTER_NAME_LENGTH = 40
MAX_REQUIREMENT_NAME_LENGTH = 30
MAX_FILE_NAME_LENGTH = 70


@dataclass(frozen=True, slots=True)
class ArchiveEntry:
    path: str
    source_path: Path
    # The columns of _load_accepted_evidence.
    evidence: Row[Any]


@dataclass(frozen=True)
class ArchivePlan:
    context: ReportContext
    standard: Standard
    # None for the whole standard.
    chapter: Chapter | None
    outline: list[OutlineChapter]
    entries_by_requirement_id: dict[UUID, list[ArchiveEntry]]

    @property
    def entries(self) -> list[ArchiveEntry]:
        return [entry for entries in self.entries_by_requirement_id.values() for entry in entries]

    @property
    def file_name(self) -> str:
        chapter_name = (self.chapter.code or self.chapter.title) if self.chapter else ""
        subject = f"{self.standard.code} {chapter_name}"
        return build_download_name("Evidence", subject, self.context.today, ".zip")


def _load_accepted_evidence(access: Access) -> dict[UUID, list[Row[Any]]]:
    """Map requirement ids to evidence. Acceptance is final, so a task has one such event."""
    is_acceptance = and_(TaskEvent.task_id == Task.id, TaskEvent.to_status == TaskStatus.ACCEPTED)
    rows = access.session.execute(
        select(
            Evidence.__table__,
            Task.requirement_ids,
            Task.title.label("task_title"),
            Task.due_date,
            or_(Task.recurrence.is_not(None), Task.previous_task_id.is_not(None)).label(
                "is_recurring"
            ),
            TaskEvent.by_user_id.label("accepted_by"),
            TaskEvent.at.label("accepted_at"),
        )
        .join_from(Evidence, Task, Task.id == Evidence.task_id)
        .join(TaskEvent, is_acceptance)
        .where(Evidence.org_id == access.org_id)
        .order_by(Evidence.uploaded_at, Evidence.id)
    )
    rows_by_requirement_id = defaultdict(list)
    for row in rows:
        for requirement_id in row.requirement_ids:
            rows_by_requirement_id[requirement_id].append(row)
    return rows_by_requirement_id


def _list_entries(
    directory_path: str, rows: list[Row[Any]], storage_directory: Path
) -> list[ArchiveEntry]:
    allocator = NameAllocator()
    entries = []
    for row in rows:
        stem, extension = split_extension(row.file_name, row.mime_type)
        if row.is_recurring:
            # The occurrences of a series often use one file name.
            stem = f"{row.due_date} {stem}"
        path = f"{directory_path}/{allocator.allocate_name(stem, MAX_FILE_NAME_LENGTH, extension)}"
        entries.append(ArchiveEntry(path, get_file_path(storage_directory, row.storage_key), row))
    return entries


def plan_archive(
    access: Access,
    context: ReportContext,
    standard: Standard,
    chapter_id: UUID | None,
    storage_directory: Path,
) -> ArchivePlan:
    """A file that proves several requirements is in the directory of each."""
    evidence = _load_accepted_evidence(access)
    outline = []
    entries = {}
    for number, section in enumerate(load_outline(access, standard.id), start=1):
        if chapter_id not in (None, section.chapter.id):
            continue
        outline.append(section)
        # The number keeps the chapters in order, and their names distinct.
        chapter_name = sanitise_name(f"{number:02} - {section.chapter}", MAX_CHAPTER_NAME_LENGTH)
        allocator = NameAllocator()
        for requirement in (item.requirement for item in section.items):
            name = allocator.allocate_name(requirement.code, MAX_REQUIREMENT_NAME_LENGTH)
            rows = evidence[requirement.id]
            entries[requirement.id] = _list_entries(
                f"{chapter_name}/{name}", rows, storage_directory
            )
    if chapter_id and not outline:
        raise build_not_found_error(Chapter, chapter_id)
    chapter = outline[0].chapter if chapter_id else None
    return ArchivePlan(context, standard, chapter, outline, entries)
