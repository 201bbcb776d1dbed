"""The organisation, author and creation time that every report shows."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from tickmark.clock import get_local_date, get_now
from tickmark.members.models import Member
from tickmark.organisations.access import Access
from tickmark.sync.records import select_records


@dataclass(frozen=True)
class ReportContext:
    organisation_name: str
    time_zone: str
    author_name: str
    created_at: datetime
    # Includes removed members, whose names stay in history.
    members: dict[UUID, Member]

    @property
    def today(self) -> date:
        return get_local_date(self.created_at, self.time_zone)

    def get_name(self, user_id: UUID) -> str:
        return self.members[user_id].display_name

    def list_sorted_names(self, user_ids: list[UUID]) -> list[str]:
        return sorted(map(self.get_name, user_ids), key=str.casefold)


def load_context(access: Access) -> ReportContext:
    members = access.session.scalars(select_records(access, Member))
    return ReportContext(
        organisation_name=access.organisation.name,
        time_zone=access.organisation.time_zone,
        author_name=access.user.display_name,
        created_at=get_now(),
        members={member.id: member for member in members},
    )
