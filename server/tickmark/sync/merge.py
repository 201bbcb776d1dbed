"""Last write wins, per field."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from tickmark.sync.models import SynchronisedRecord


@dataclass
class MergeResult:
    """Lists of `{field, old_value, new_value}`, with camelCase field names and JSON values."""

    changes: list[dict[str, Any]] = field(default_factory=list)
    conflicts: list[dict[str, Any]] = field(default_factory=list)


def build_change(attribute: str, old_value: object, new_value: object) -> dict[str, Any]:
    return {
        "field": to_camel(attribute),
        "old_value": to_jsonable_python(old_value),
        "new_value": to_jsonable_python(new_value),
    }


def compare_fields(
    record: object, new_values: Mapping[str, Any], base_values: Mapping[str, Any]
) -> MergeResult:
    """A change is also a conflict if it overwrites a value that the editor did not see."""
    result = MergeResult()
    for attribute, value in new_values.items():
        stored_value = getattr(record, attribute)
        if stored_value == value:
            continue
        change = build_change(attribute, stored_value, value)
        result.changes.append(change)
        if base_values.get(change["field"], change["old_value"]) != change["old_value"]:
            result.conflicts.append(change)
    return result


def merge_fields(
    record: SynchronisedRecord, new_values: Mapping[str, Any], base_values: Mapping[str, Any]
) -> MergeResult:
    result = compare_fields(record, new_values, base_values)
    for attribute, value in new_values.items():
        setattr(record, attribute, value)
    return result
