import pytest
from sqlalchemy import update
from sqlalchemy.exc import ProgrammingError

from tests.support.api import assert_error, read_json
from tests.support.organisation import format_due_date
from tickmark.activity.models import Activity


def patch_from_copy(user, collection, record, **new_values):
    """Edit as a device that still holds `record`."""
    body = new_values | {"baseValues": {name: record[name] for name in new_values}}
    return read_json(user.patch(f"/{collection}/{record['id']}", body))


def list_conflicts(org, task):
    events = org.read_task(task)["events"]
    return [event["changes"] for event in events if event["eventType"] == "conflict"]


def test_edits_of_different_fields_are_both_kept(org):
    task = org.create_task()
    patch_from_copy(org.owner, "tasks", task, title="First title")
    merged = patch_from_copy(org.consultant, "tasks", task, priority="high")
    assert (merged["title"], merged["priority"]) == ("First title", "high")
    assert list_conflicts(org, task) == []


def test_the_later_edit_wins_and_history_keeps_the_overwritten_value(org):
    task = org.create_task()
    patch_from_copy(org.owner, "tasks", task, title="First title")
    assert patch_from_copy(org.consultant, "tasks", task, title="Second")["title"] == "Second"
    assert list_conflicts(org, task) == [
        [{"field": "title", "oldValue": "First title", "newValue": "Second"}]
    ]


def test_two_equal_edits_are_no_conflict(org):
    task = org.create_task()
    for user in (org.owner, org.consultant):
        patch_from_copy(user, "tasks", task, title="Same title")
    assert list_conflicts(org, task) == []


def test_current_base_values_of_any_type_are_no_conflict(org):
    task = org.create_task(requirementIds=org.import_requirements(2))
    new_values = {"dueDate": format_due_date(1), "assigneeId": org.owner.id, "requirementIds": []}

    patch_from_copy(org.owner, "tasks", task, **new_values)

    last_event = org.read_task(task)["events"][-1]
    assert last_event["eventType"] == "fields_changed"
    assert {change["field"]: change["newValue"] for change in last_event["changes"]} == new_values


def test_an_offline_edit_of_a_deleted_task_leaves_it_deleted(org):
    path = f"/tasks/{org.create_task()['id']}"
    read_json(org.owner.delete(path))
    assert_error(org.consultant.patch(path, {"title": "Too late"}), 404, "not_found")
    assert org.owner.read(f"{org.path}/tasks") == []


def test_a_deleted_id_cannot_be_created_again(org):
    task = org.create_task()
    read_json(org.owner.delete(f"/tasks/{task['id']}"))
    assert_error(org.post_task(id=task["id"]), 409, "id_conflict")


def test_a_conflict_outside_a_task_goes_to_the_activity_log(org):
    requirement = org.create_requirement()
    patch_from_copy(org.owner, "requirements", requirement, text="First")
    patch_from_copy(org.consultant, "requirements", requirement, text="Second")
    [conflict] = org.list_activity("conflict")
    assert str(conflict.by_user_id) == org.consultant.id
    assert conflict.changes == [{"field": "text", "old_value": "First", "new_value": "Second"}]


def test_the_activity_log_keeps_text_that_an_import_overwrote(org):
    [row] = org.build_import_rows(1)
    for text in ("First", "Second"):
        read_json(org.post_import([row | {"text": text}]))
    assert [entry.changes[0]["old_value"] for entry in org.list_activity("fields_changed")] == [
        "First"
    ]


def test_the_activity_log_names_a_deleted_task(org):
    task = org.create_task()
    read_json(org.owner.delete(f"/tasks/{task['id']}"))
    assert [entry.record_label for entry in org.list_activity("deleted")] == [task["title"]]


def test_the_activity_log_refuses_updates(engine):
    with pytest.raises(ProgrammingError, match="append-only"), engine.begin() as connection:
        connection.execute(update(Activity).values(changes=[]))
