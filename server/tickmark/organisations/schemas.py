from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from tickmark.organisations.models import Sector
from tickmark.organisations.permissions import Role
from tickmark.progress.schemas import OrganisationProgress
from tickmark.schemas import NO_NUL, OMITTED, CreateModel, PatchModel, ResponseModel, limit_text

# Includes legacy names such as Asia/Calcutta. "localtime" is the host's own zone.
TIME_ZONE_NAMES = available_timezones() - {"localtime"}


def _check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name")
    return name


OrganisationName = Annotated[str, limit_text(2, 80), NO_NUL]
TimeZoneName = Annotated[str, limit_text(1, 64), AfterValidator(_check_time_zone)]


class OrganisationCreate(CreateModel):
    name: OrganisationName
    sector: Sector
    time_zone: TimeZoneName = "UTC"


class OrganisationUpdate(PatchModel):
    name: OrganisationName = OMITTED
    sector: Sector = OMITTED
    time_zone: TimeZoneName = OMITTED


class OrganisationRecord(ResponseModel):
    id: UUID
    name: str
    sector: Sector
    time_zone: str
    owner_id: UUID
    created_at: datetime


class OrganisationSummary(OrganisationProgress, OrganisationRecord):
    role: Role
    utc_offset_minutes: int
