from datetime import timedelta
from functools import partial
from uuid import UUID

import jwt
import pytest
import time_machine
from sqlalchemy import update

from tests.support.api import PASSWORD, Client, assert_error, read_json
from tests.support.database import count_rows
from tickmark.accounts.models import AuthSession
from tickmark.clock import get_now
from tickmark.jobs import purge_expired_rows


def expire_sessions(engine, user):
    statement = update(AuthSession).filter_by(user_id=UUID(user.id)).values(expires_at=get_now())
    with engine.begin() as connection:
        connection.execute(statement)


def test_sign_out_ends_only_that_session(sign_up, anonymous, http):
    first_device = sign_up()
    body = {"email": first_device.email, "password": PASSWORD}
    second_device = Client(http, read_json(anonymous.post("/auth/login", body)))

    assert first_device.post("/auth/logout").status_code == 204

    assert_error(first_device.get("/me"), 401, "unauthenticated")
    assert second_device.get("/me").status_code == 200


@pytest.mark.parametrize("route", ["changes", "dashboard", "events", "tasks"])
def test_a_revoked_token_reads_nothing_of_its_organisation(org, route):
    read_json(org.owner.post("/auth/logout"))
    assert_error(org.owner.get(f"{org.path}/{route}"), 401, "unauthenticated")


@pytest.mark.parametrize(("idle_day_count", "status_code"), [(89, 200), (90, 401)])
def test_a_session_ends_after_90_idle_days(org, idle_day_count, status_code):
    with time_machine.travel(timedelta(days=idle_day_count)):
        paths = (f"{org.path}/changes", "/orgs", "/me")
        assert {org.owner.get(path).status_code for path in paths} == {status_code}


def test_get_me_renews_the_session(create_user):
    user = create_user()
    with time_machine.travel(timedelta(days=89)) as traveller:
        user.read("/me")
        traveller.shift(timedelta(days=89))
        assert user.get("/orgs").status_code == 200


def test_signing_in_by_code_replaces_an_expired_session(create_user, engine, smtp, http):
    user = create_user()
    expire_sessions(engine, user)
    read_json(user.post("/auth/code", {"email": user.email}))
    body = {"email": user.email, "code": smtp.wait_for_code(user.email)}
    assert Client(http, read_json(user.post("/auth/verify", body))).get("/me").status_code == 200


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_a_token_without_our_signature_is_refused(create_user, key, algorithm):
    user = create_user()
    claims = jwt.decode(user.headers["Authorization"][7:], options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}
    assert_error(user.get("/me", headers=headers), 401, "unauthenticated")


def test_a_token_with_a_past_exp_claim_lasts_as_long_as_its_session(create_user, settings):
    """Earlier versions put the session's first expiry into the token."""
    user = create_user()
    claims = jwt.decode(user.headers["Authorization"][7:], options={"verify_signature": False})
    token = jwt.encode(claims | {"exp": 1}, settings.secret_key.get_secret_value())
    assert user.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_get_me_is_one_query(create_user, count_queries):
    assert count_queries(partial(create_user().read, "/me")) == 1


def test_only_expired_sessions_are_purged(create_user, engine):
    expired_user, current_user = create_user(), create_user()
    expire_sessions(engine, expired_user)

    purge_expired_rows(engine)

    assert count_rows(engine, AuthSession.user_id == UUID(expired_user.id)) == 0
    assert current_user.get("/me").status_code == 200
