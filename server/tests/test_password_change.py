import pytest
from fastapi.concurrency import run_in_threadpool

from tests.support.api import PASSWORD, Client, assert_error, assert_invalid_field, read_json
from tickmark.accounts import router
from tickmark.accounts.passwords import verify_password
from tickmark.accounts.service import FAILED_PASSWORD_LIMIT

NEW_PASSWORD = "another long phrase"


def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/password-change", body)


def log_in(client, password):
    return client.post("/auth/login", {"email": client.email, "password": password})


def test_the_new_password_replaces_the_old_one(sign_up):
    user = sign_up()
    read_json(change_password(user))
    assert log_in(user, NEW_PASSWORD).status_code == 200
    assert_error(log_in(user, PASSWORD), 401, "invalid_credentials")


def test_a_login_fails_if_the_password_changes_during_its_verification(sign_up, monkeypatch):
    user = sign_up()

    async def change_then_verify_password(*arguments):
        monkeypatch.undo()
        read_json(await run_in_threadpool(change_password, user))
        return await verify_password(*arguments)

    monkeypatch.setattr(router, "verify_password", change_then_verify_password)
    assert_error(log_in(user, PASSWORD), 401, "invalid_credentials")


def test_only_the_callers_other_sessions_end(sign_up, http):
    user, other_user = sign_up(), sign_up()
    other_session = Client(http, read_json(log_in(user, PASSWORD)))
    read_json(change_password(user))
    status_codes = [client.get("/me").status_code for client in (user, other_session, other_user)]
    assert status_codes == [200, 401, 200]


@pytest.mark.parametrize("current_password", ["", "not the password", "a" * 73])
def test_a_wrong_current_password_changes_nothing(sign_up, current_password):
    user = sign_up()
    assert_error(change_password(user, current_password), 422, "wrong_password")
    assert log_in(user, PASSWORD).status_code == 200


def test_a_current_password_that_is_not_unicode_is_refused(sign_up):
    assert_invalid_field(change_password(sign_up(), "abc\ud800"), "currentPassword")


def test_an_account_without_a_password_sets_one(create_user):
    user = create_user()
    assert user.read("/me")["hasPassword"] is False
    assert read_json(user.post("/auth/password-change", {"newPassword": PASSWORD}))["hasPassword"]
    assert log_in(user, PASSWORD).status_code == 200


def test_failures_share_the_limit_of_sign_in(sign_up):
    user = sign_up()
    for _ in range(FAILED_PASSWORD_LIMIT.max_count):
        change_password(user, "not the password")
    assert_error(change_password(user), 429, "rate_limited")
    assert_error(log_in(user, PASSWORD), 429, "rate_limited")


def test_a_success_is_not_counted_as_a_failure(sign_up):
    user = sign_up()
    for _ in range(FAILED_PASSWORD_LIMIT.max_count):
        read_json(change_password(user, new_password=PASSWORD))
    assert log_in(user, PASSWORD).status_code == 200


@pytest.mark.parametrize("new_password", ["7 chars", "é" * 37])
def test_an_invalid_new_password_is_refused(sign_up, new_password):
    assert_invalid_field(change_password(sign_up(), new_password=new_password), "newPassword")
