from datetime import datetime
from uuid import UUID

from pydantic import Field

from tickmark.activity.models import ActivityType
from tickmark.schemas import ResponseModel
from tickmark.tasks.schemas import FieldChange


class ActivityEntry(ResponseModel):
    id: int
    activity_type: ActivityType
    record_type: str = Field(description="The record's table name, such as `audit_meetings`.")
    record_id: UUID
    record_label: str
    parent_label: str | None = Field(description="The standard, task or audit that held it.")
    changes: list[FieldChange]
    label_by_id: dict[str, str] = Field(description="Names the records that `changes` refers to.")
    by_user_id: UUID
    by_user_name: str
    at: datetime
    client_time: datetime | None


class ActivityPage(ResponseModel):
    entries: list[ActivityEntry]
    next_cursor: str | None = Field(description="Null on the last page.")
