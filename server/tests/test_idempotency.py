from functools import partial

import pytest

from tests.support.api import assert_error, assert_invalid_field, generate_id, read_json
from tests.support.routes import WRITE_CASES, get_case_name
from tests.support.waiting import run_concurrently


@pytest.fixture
def headers():
    return {"Idempotency-Key": generate_id()}


@pytest.mark.parametrize("case", WRITE_CASES, ids=get_case_name)
def test_a_repeat_gets_the_stored_response(org, headers, case):
    request = case.build_request(org)
    first, repeat = (org.owner.send(**request, headers=headers) for _ in range(2))
    assert (repeat.status_code, read_json(repeat)) == (first.status_code, read_json(first))


def test_concurrent_repeats_create_one_task(org, headers):
    responses = run_concurrently([partial(org.post_task, headers, assigneeId=org.owner.id)] * 5)
    assert [read_json(response) for response in responses] == org.owner.read(
        f"{org.path}/tasks"
    ) * 5


def test_concurrent_repeats_create_one_organisation(create_user, headers):
    user, body = create_user(), {"name": "City Lab", "sector": "lab"}
    responses = run_concurrently([partial(user.post, "/orgs", body, headers=headers)] * 5)
    assert [read_json(response) for response in responses] == user.read("/orgs") * 5


def test_a_repeated_edit_does_not_overwrite_a_later_one(org, headers):
    task = org.create_task()
    edit_task = partial(org.owner.patch, f"/tasks/{task['id']}")
    edit_task({"title": "First title"}, headers=headers)
    edit_task({"title": "Later title"})
    edit_task({"title": "First title"}, headers=headers)
    assert org.read_task(task)["title"] == "Later title"


def test_leaving_can_be_repeated(org, headers):
    leave_organisation = partial(
        org.member.delete, org.get_member_path(org.member), headers=headers
    )
    assert [leave_organisation().status_code for _ in range(2)] == [204, 204]


def test_a_repeated_creation_does_not_restore_a_deleted_organisation(create_user, headers):
    user = create_user()
    post_organisation = partial(
        user.post, "/orgs", {"name": "City Lab", "sector": "lab"}, headers=headers
    )
    read_json(user.delete(f"/orgs/{read_json(post_organisation())['id']}"))
    read_json(post_organisation())
    assert user.read("/orgs") == []


def test_accepting_an_invite_can_be_repeated(org, create_user, headers):
    user = create_user()
    path = f"/invites/{org.create_invite(user.email)['id']}/accept"
    assert [user.post(path, headers=headers).status_code for _ in range(2)] == [200, 200]


def test_a_refusal_is_not_stored(org, headers):
    assert org.post_task(headers, assigneeId=org.auditor.id).status_code == 409
    assert org.post_task(headers).status_code == 201


def test_a_key_cannot_be_reused_on_another_route(org, headers):
    task = read_json(org.post_task(headers))
    response = org.owner.delete(f"/tasks/{task['id']}", headers=headers)
    assert_invalid_field(response, "Idempotency-Key")


def test_another_users_key_does_not_reveal_their_response(org, headers):
    path = f"/tasks/{org.create_task()['id']}/comments"
    read_json(org.owner.post(path, {"comment": "Private"}, headers=headers))
    response = org.add_member("member").post(path, {"comment": "Private"}, headers=headers)
    assert_error(response, 403, "role_forbidden")


def test_a_removed_member_does_not_get_a_stored_record(org, headers):
    upload = partial(org.member.upload, org.create_task(), headers=headers)
    read_json(upload())
    org.remove_member(org.member)
    assert_error(upload(), 403, "not_a_member")


def test_a_read_ignores_the_key(org, headers):
    org.owner.get(f"{org.path}/tasks", headers=headers)
    task = org.create_task()
    assert read_json(org.owner.get(f"{org.path}/tasks", headers=headers)) == [task]
