from pydantic import Field

from tickmark.schemas import ResponseModel


class ArchiveSummary(ResponseModel):
    file_name: str
    size_bytes: int = Field(description="Exact for the evidence, and estimated for the index.")
    file_count: int
    missing_file_count: int = Field(description="Files that storage lacks. The index names them.")
    requirement_count: int
    evidenced_requirement_count: int
