from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import computed_field

from tickmark.schemas import GENERATED_ID, NO_NUL, CreateModel, ResponseModel, limit_text


class EvidenceForm(CreateModel):
    event_id: UUID = GENERATED_ID
    file: UploadFile
    # A separate field, because React Native percent-encodes the part's own file name.
    file_name: Annotated[str, limit_text(1, 255), NO_NUL]


class EvidenceRecord(ResponseModel):
    id: UUID
    task_id: UUID
    file_name: str
    mime_type: str
    size_bytes: int
    sha256: str
    uploaded_by: UUID
    uploaded_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def blob_url(self) -> str:
        return f"/evidence/{self.id}/content"
