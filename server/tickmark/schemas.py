"""Base classes and field types for request and response bodies."""

from datetime import UTC, date, datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import (
    AfterValidator,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 2999
MAX_CODE_LENGTH = 64
MAX_TITLE_LENGTH = 200
MAX_TEXT_LENGTH = 10_000

# The default of a field that may be absent but not null.
OMITTED: Any = Field(default_factory=lambda: None)
# The default of an id that the client may generate.
GENERATED_ID: Any = Field(default_factory=uuid4)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel), from_attributes=True
    )


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class CreateModel(RequestModel):
    id: UUID = GENERATED_ID


class PatchModel(RequestModel):
    base_values: dict[str, Any] = Field(
        default_factory=dict,
        exclude=True,
        description="The values that the editor saw in the changed fields.",
    )

    def get_new_values(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True)


def reject_nul(text: str) -> str:
    # PostgreSQL cannot store U+0000. Pydantic itself rejects lone surrogates.
    if "\0" in text:
        raise ValueError("must not contain U+0000")
    return text


def _require_string(value: object) -> object:
    # Pydantic would read a number as a Unix timestamp.
    if not isinstance(value, str):
        raise ValueError("must be an ISO 8601 string")
    return value


def _check_year(value: date | datetime) -> date | datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} is outside {MIN_YEAR}..{MAX_YEAR}")
    return value


def _convert_to_utc(instant: datetime) -> datetime:
    # A write's response and its log entry repeat the value without reading it back.
    return instant.astimezone(UTC)


def _normalise_email(email: str) -> str:
    # In a mail header, "=?" starts an RFC 2047 word, which can decode to other text.
    if "=?" in email:
        raise ValueError('must not contain "=?"')
    return email.lower()


def remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


def limit_text(min_length: int, max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


NO_NUL = AfterValidator(reject_nul)

Code = Annotated[str, limit_text(1, MAX_CODE_LENGTH), NO_NUL]
CodeOrEmpty = Annotated[str, limit_text(0, MAX_CODE_LENGTH), NO_NUL]
Title = Annotated[str, limit_text(1, MAX_TITLE_LENGTH), NO_NUL]
LongText = Annotated[str, limit_text(1, MAX_TEXT_LENGTH), NO_NUL]
LongTextOrEmpty = Annotated[str, limit_text(0, MAX_TEXT_LENGTH), NO_NUL]
Email = Annotated[EmailStr, AfterValidator(_normalise_email)]
CalendarDate = Annotated[date, BeforeValidator(_require_string), AfterValidator(_check_year)]
Instant = Annotated[
    AwareDatetime,
    BeforeValidator(_require_string),
    AfterValidator(_check_year),
    AfterValidator(_convert_to_utc),
]
