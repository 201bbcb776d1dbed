"""The labels, colours and date formats of reports. They match the app's."""

from datetime import date, datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from tickmark.audits.models import Severity
from tickmark.organisations.permissions import Role
from tickmark.progress.schemas import RequirementStatus
from tickmark.tasks.models import TaskStatus

NOT_APPLICABLE = "not_applicable"


class Tone(NamedTuple):
    text: str
    background: str


class Chip(NamedTuple):
    label: str
    tone: str


NAVY = "0F172A"
TONES = {
    "neutral": Tone("475569", "F1F5F9"),
    "success": Tone("166534", "DCFCE7"),
    "info": Tone("1D4ED8", "EFF6FF"),
    "warning": Tone("92400E", "FEF3C7"),
    "danger": Tone("B91C1C", "FEE2E2"),
}

REQUIREMENT_CHIPS: dict[str, Chip] = {
    RequirementStatus.COMPLIANT: Chip("Compliant", "success"),
    RequirementStatus.IN_PROGRESS: Chip("In progress", "info"),
    RequirementStatus.NON_COMPLIANT: Chip("Non-compliant", "danger"),
    RequirementStatus.NOT_STARTED: Chip("Not started", "neutral"),
    NOT_APPLICABLE: Chip("Not applicable", "neutral"),
}
TASK_CHIPS = {
    TaskStatus.OPEN: Chip("Open", "neutral"),
    TaskStatus.IN_PROGRESS: Chip("In progress", "info"),
    TaskStatus.SUBMITTED: Chip("Awaiting review", "warning"),
    TaskStatus.ACCEPTED: Chip("Accepted", "success"),
    TaskStatus.REJECTED: Chip("Rejected", "danger"),
}
SEVERITY_CHIPS = {
    Severity.MAJOR: Chip("Major", "danger"),
    Severity.MINOR: Chip("Minor", "warning"),
    Severity.OBSERVATION: Chip("Observation", "info"),
}
SEVERITY_NOUNS = {
    Severity.MAJOR: "Major finding",
    Severity.MINOR: "Minor finding",
    Severity.OBSERVATION: "Observation",
}
PRESENCE_CHIPS = {
    True: Chip("Present", "success"),
    False: Chip("Absent", "danger"),
    None: Chip("Not marked", "neutral"),
}
ROLE_LABELS = {role: role.capitalize() for role in Role}


def list_task_chips(status: TaskStatus, due_date: date, today: date) -> list[Chip]:
    is_overdue = status != TaskStatus.ACCEPTED and due_date < today
    return [TASK_CHIPS[status], *([Chip("Overdue", "danger")] if is_overdue else [])]


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_instant(instant: datetime, time_zone: str) -> str:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return f"{format_date(local_time)}, {local_time:%H:%M}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_percent(percent: int | None) -> str:
    return "—" if percent is None else f"{percent}%"


def format_duration(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    return " ".join(f"{value} {unit}" for value, unit in ((hours, "h"), (minutes, "min")) if value)


def format_file_size(size_bytes: int) -> str:
    kilobytes = -(-size_bytes // 1024)
    return f"{kilobytes} KB" if kilobytes < 1024 else f"{round(kilobytes / 1024, 1):g} MB"
