"""A standard's chapters with their requirements and statuses, in order."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from uuid import UUID

from tickmark.organisations.access import Access
from tickmark.progress.schemas import RequirementStatus
from tickmark.progress.service import compute_percent, compute_requirement_statuses
from tickmark.reports.formatting import NOT_APPLICABLE
from tickmark.standards.models import Chapter, Requirement
from tickmark.standards.queries import list_parts


@dataclass(frozen=True)
class OutlineItem:
    requirement: Requirement
    # A RequirementStatus, or NOT_APPLICABLE.
    status: str


@dataclass(frozen=True)
class OutlineChapter:
    chapter: Chapter
    items: list[OutlineItem]


@dataclass(frozen=True)
class Compliance:
    count_by_status: Counter[str]

    @property
    def compliant_count(self) -> int:
        return self.count_by_status[RequirementStatus.COMPLIANT]

    @property
    def applicable_count(self) -> int:
        return self.count_by_status.total() - self.count_by_status[NOT_APPLICABLE]

    @property
    def percent(self) -> int | None:
        return compute_percent(self.compliant_count, self.applicable_count)


def compute_compliance(outline: list[OutlineChapter]) -> Compliance:
    return Compliance(Counter(item.status for section in outline for item in section.items))


def load_outline(access: Access, standard_id: UUID) -> list[OutlineChapter]:
    statuses = compute_requirement_statuses(access, standard_id)
    items_by_chapter_id = defaultdict(list)
    for requirement in list_parts(access, Requirement, standard_id):
        status = statuses[requirement.id] if requirement.applicable else NOT_APPLICABLE
        items_by_chapter_id[requirement.chapter_id].append(OutlineItem(requirement, status))
    chapters = list_parts(access, Chapter, standard_id)
    return [OutlineChapter(chapter, items_by_chapter_id[chapter.id]) for chapter in chapters]


def list_requirement_ids(outline: list[OutlineChapter]) -> list[UUID]:
    return [item.requirement.id for section in outline for item in section.items]
