from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select

from tickmark.organisations.access import Access
from tickmark.progress.service import compute_dashboard, compute_requirement_statuses
from tickmark.standards.models import Chapter, Requirement, Standard
from tickmark.standards.schemas import (
    RequirementRecord,
    RequirementWithStatus,
    StandardDetail,
    StandardRecord,
    StandardSummary,
)
from tickmark.sync.records import select_records

PartT = TypeVar("PartT", Chapter, Requirement)


def list_parts(access: Access, model: type[PartT], standard_id: UUID) -> Sequence[PartT]:
    """List a standard's chapters or requirements, in order."""
    query = select(model).where(model.standard_id == standard_id).order_by(model.order)
    return access.session.scalars(query).all()


def get_next_order(access: Access, model: type[PartT], standard_id: UUID) -> int:
    query = select(func.coalesce(func.max(model.order) + 1, 0)).where(
        model.standard_id == standard_id
    )
    return access.session.execute(query).scalar_one()


def list_standards(access: Access) -> list[StandardSummary]:
    records = {
        standard.id: StandardRecord.model_validate(standard).model_dump()
        for standard in access.session.scalars(select_records(access, Standard))
    }
    return [
        StandardSummary(**records[progress.id] | progress.model_dump())
        for progress in compute_dashboard(access).standards
    ]


def get_standard_detail(access: Access, standard: Standard) -> StandardDetail:
    summary = next(item for item in list_standards(access) if item.id == standard.id)
    statuses = compute_requirement_statuses(access, standard.id)
    return StandardDetail(
        **summary.model_dump(),
        chapters=list_parts(access, Chapter, standard.id),
        requirements=[
            RequirementWithStatus(
                **RequirementRecord.model_validate(requirement).model_dump(),
                status=statuses[requirement.id],
            )
            for requirement in list_parts(access, Requirement, standard.id)
        ],
    )
