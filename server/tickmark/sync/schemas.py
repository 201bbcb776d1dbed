from datetime import datetime
from types import GenericAlias
from typing import Any
from uuid import UUID

from pydantic import create_model

from tickmark.schemas import ResponseModel
from tickmark.sync.collections import COLLECTIONS

_record_fields: dict[str, Any] = {
    name: GenericAlias(list, collection.schema) for name, collection in COLLECTIONS.items()
}
_id_fields: dict[str, Any] = dict.fromkeys(COLLECTIONS, list[UUID])

ChangedRecords: Any = create_model("ChangedRecords", __base__=ResponseModel, **_record_fields)
DeletedIds: Any = create_model("DeletedIds", __base__=ResponseModel, **_id_fields)


class ChangePage(ResponseModel):
    records: ChangedRecords
    deleted_ids: DeletedIds
    cursor: str
    has_more: bool
    remaining_count: int
    server_time: datetime
    utc_offset_minutes: int
