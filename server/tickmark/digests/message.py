"""The daily email's subject and plain-text body."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Any

from sqlalchemy import Row

MAX_ORGANISATION_COUNT = 10
MAX_TASKS_PER_SECTION = 5
FOOTER = (
    "Open the Tickmark app to see these tasks.\n"
    "To stop this email, go to Settings in the app and turn off Daily email."
)


class Section(StrEnum):
    """In the order of the message. Each value is the section's wording."""

    NEWLY_ASSIGNED = "newly assigned"
    REJECTED = "rejected"
    OVERDUE = "overdue"
    AWAITING_REVIEW = "awaiting your review"


@dataclass(frozen=True)
class Digest:
    """One user's tasks in one organisation. `tasks_by_section` holds no empty list."""

    organisation_name: str
    today: date
    tasks_by_section: dict[Section, list[Row[Any]]]


def render_subject(digests: list[Digest]) -> str:
    counts = {
        section: sum(len(digest.tasks_by_section.get(section, [])) for digest in digests)
        for section in Section
    }
    summary = ", ".join(f"{count:,} {section}" for section, count in counts.items() if count)
    return f"Your Tickmark tasks: {summary}"


def render_body(digests: list[Digest]) -> str:
    paragraphs = ["Good morning. These tasks need you."]
    for digest in digests[:MAX_ORGANISATION_COUNT]:
        name = _collapse_whitespace(digest.organisation_name)
        paragraphs.append(f"{name}\n{'=' * len(name)}")
        paragraphs += [
            _render_section(section, digest)
            for section in Section
            if section in digest.tasks_by_section
        ]
    if omitted_digests := digests[MAX_ORGANISATION_COUNT:]:
        paragraphs.append(f"There is more in {len(omitted_digests)} of your other organisations.")
    return "\n\n".join([*paragraphs, FOOTER]) + "\n"


def _render_section(section: Section, digest: Digest) -> str:
    tasks = digest.tasks_by_section[section]
    lines = [f"{section.capitalize()} ({len(tasks):,})"]
    for task in tasks[:MAX_TASKS_PER_SECTION]:
        if section == Section.AWAITING_REVIEW:
            detail = f"from {task.assignee_name or 'a colleague'}"
        else:
            detail = _format_due_date(task.due_date, digest.today)
        lines.append(_collapse_whitespace(f"- {task.title} ({detail})"))
    if omitted_tasks := tasks[MAX_TASKS_PER_SECTION:]:
        lines.append(f"- and {len(omitted_tasks):,} more")
    return "\n".join(lines)


def _format_due_date(due_date: date, today: date) -> str:
    if due_date == today:
        return "due today"
    year = "" if due_date.year == today.year else f" {due_date.year}"
    return f"{'was due' if due_date < today else 'due'} {due_date.day} {due_date:%b}{year}"


def _collapse_whitespace(text: str) -> str:
    """Keep users' text on one line, so that it cannot imitate a part of the message."""
    return " ".join(text.split())
