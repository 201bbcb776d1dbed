from datetime import timedelta
from functools import partial

import pytest
import time_machine

from tests.support.api import (
    PASSWORD,
    assert_error,
    assert_invalid_field,
    generate_email,
    get_outcome,
    read_json,
)
from tests.support.waiting import run_concurrently


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", {"email": email, "password": password})


def post_sign_up(client, **fields):
    body = {"email": generate_email(), "password": PASSWORD, "displayName": "Ravi", **fields}
    return client.post("/auth/signup", body)


def test_sign_up_signs_in_an_unconfirmed_account(sign_up):
    user = sign_up().read("/me")
    assert (user["displayName"], user["emailVerified"]) == ("Ravi", False)


def test_an_address_compares_without_case_or_surrounding_spaces(sign_up, anonymous):
    user = sign_up()
    assert read_json(log_in(anonymous, f" {user.email.upper()} "))["user"]["id"] == user.id


def test_concurrent_sign_ups_create_one_account(anonymous):
    responses = run_concurrently([partial(post_sign_up, anonymous, email=generate_email())] * 3)
    assert sorted(map(get_outcome, responses), key=str) == [None, "email_taken", "email_taken"]


@pytest.mark.parametrize("password", ["7 chars", "a" * 73, "é" * 37, "surrogate \ud800"])
def test_sign_up_refuses_an_invalid_password(anonymous, password):
    assert_invalid_field(post_sign_up(anonymous, password=password), "password")


@pytest.mark.parametrize("password", ["é" * 36, " spaces count ", "before\0after"])
def test_a_password_is_compared_in_full(anonymous, password):
    email = read_json(post_sign_up(anonymous, password=password))["user"]["email"]
    assert log_in(anonymous, email, password).status_code == 200
    assert_error(log_in(anonymous, email, password[:-1]), 401, "invalid_credentials")


@pytest.mark.parametrize(
    "email",
    ["", "no-at-sign", "a@b", "=?utf-8?q?a?=@example.com", "a\0@example.com", "\ud800@example.com"],
)
def test_sign_up_refuses_an_invalid_address(anonymous, email):
    assert_invalid_field(post_sign_up(anonymous, email=email), "email")


def test_login_refuses_a_password_over_the_bcrypt_limit(sign_up, anonymous):
    assert_error(log_in(anonymous, sign_up().email, "a" * 500), 401, "invalid_credentials")


def test_login_refuses_an_unknown_address(anonymous):
    assert_error(log_in(anonymous, generate_email()), 401, "invalid_credentials")


def test_concurrent_guesses_stop_at_the_failed_password_limit(sign_up, anonymous):
    responses = run_concurrently([partial(log_in, anonymous, sign_up().email, "wrong")] * 15)
    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 5


@pytest.fixture
def rate_limited_user(sign_up, anonymous):
    user = sign_up()
    for _ in range(10):
        log_in(anonymous, user.email, "wrong")
    return user


def test_the_failed_password_limit_also_refuses_the_right_password(rate_limited_user, anonymous):
    response = log_in(anonymous, rate_limited_user.email)
    assert_error(response, 429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_the_failed_password_limit_ends_after_15_minutes(rate_limited_user, anonymous):
    with time_machine.travel(timedelta(minutes=15)):
        assert log_in(anonymous, rate_limited_user.email).status_code == 200


def test_sign_in_by_code_stays_open_past_the_password_limit(rate_limited_user, anonymous, smtp):
    email = rate_limited_user.email
    response = anonymous.post("/auth/verify", {"email": email, "code": smtp.wait_for_code(email)})
    assert response.status_code == 200


def test_successful_logins_are_not_limited(sign_up, anonymous):
    email = sign_up().email
    assert {log_in(anonymous, email).status_code for _ in range(12)} == {200}


def test_an_unconfirmed_account_can_correct_and_confirm_its_address(sign_up, smtp):
    user, email = sign_up(), generate_email()
    read_json(user.patch("/me", {"email": email}))
    read_json(user.post("/auth/verify", {"email": email, "code": smtp.wait_for_code(email)}))
    assert user.read("/me").items() >= {"email": email, "emailVerified": True}.items()


def test_a_code_for_the_previous_address_does_not_confirm_the_new_one(sign_up, smtp):
    user = sign_up()
    code = smtp.wait_for_code(user.email)
    read_json(user.patch("/me", {"email": generate_email()}))
    user.post("/auth/verify", {"email": user.email, "code": code})
    assert user.read("/me")["emailVerified"] is False


def test_a_confirmed_address_cannot_change(create_user):
    assert_invalid_field(create_user().patch("/me", {"email": generate_email()}), "email")


def test_an_address_cannot_change_to_a_taken_one(sign_up):
    assert_error(sign_up().patch("/me", {"email": sign_up().email}), 409, "email_taken")
