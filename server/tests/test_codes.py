from datetime import timedelta
from functools import partial

import pytest
import time_machine

from tests.support.api import PASSWORD, Client, assert_error, generate_email, read_json
from tests.support.waiting import run_concurrently


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def request_code(anonymous, smtp, email):
    def post_code_request():
        assert anonymous.post("/auth/code", {"email": email}).status_code == 204
        return smtp.wait_for_code(email)

    return post_code_request


@pytest.fixture
def verify_code(anonymous, email):
    return lambda code, client=anonymous: client.post(
        "/auth/verify", {"email": email, "code": code}
    )


@pytest.fixture
def log_in(anonymous, email):
    return lambda password: anonymous.post("/auth/login", {"email": email, "password": password})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_a_code_for_an_unknown_address_creates_a_nameless_account(request_code, verify_code):
    user = read_json(verify_code(request_code()))["user"]
    assert (user["displayName"], user["emailVerified"]) == ("", True)


def test_a_code_works_once_even_concurrently(request_code, verify_code):
    responses = run_concurrently([partial(verify_code, request_code())] * 3)
    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_a_code_expires_after_10_minutes(request_code, verify_code):
    code = request_code()
    with time_machine.travel(timedelta(minutes=10)):
        assert_error(verify_code(code), 422, "invalid_code")


@pytest.mark.parametrize(("wrong_count", "status_code"), [(4, 200), (5, 422), (6, 422)])
def test_a_code_allows_five_attempts(request_code, verify_code, wrong_count, status_code):
    code = request_code()
    for _ in range(wrong_count):
        assert_error(verify_code(build_wrong_code(code)), 422, "invalid_code")
    assert verify_code(code).status_code == status_code


def test_a_code_is_bound_to_its_address(request_code, anonymous):
    response = anonymous.post("/auth/verify", {"email": generate_email(), "code": request_code()})
    assert_error(response, 422, "invalid_code")


def test_five_codes_are_sent_per_hour(request_code, anonymous, email):
    for _ in range(5):
        request_code()
    assert_error(anonymous.post("/auth/code", {"email": email}), 429, "rate_limited")


@pytest.mark.parametrize(
    ("wrong_count", "elapsed_hour_count", "status_code"),
    [(19, 0, 200), (20, 0, 429), (20, 23, 429), (20, 24, 200)],
)
def test_twenty_wrong_codes_block_a_new_right_one_for_a_day(
    request_code, verify_code, wrong_count, elapsed_hour_count, status_code
):
    for _ in range(wrong_count):
        verify_code("000000")
    with time_machine.travel(timedelta(hours=elapsed_hour_count)):
        assert verify_code(request_code()).status_code == status_code


def test_confirming_with_the_accounts_token_keeps_password_and_session(
    sign_up, smtp, email, verify_code, log_in
):
    user = sign_up(email)
    read_json(verify_code(smtp.wait_for_code(email), user))
    assert user.read("/me")["emailVerified"] is True
    assert log_in(PASSWORD).status_code == 200


def test_confirming_without_the_accounts_token_ends_password_and_sessions(
    sign_up, smtp, email, verify_code, log_in, create_user
):
    first_claimant = sign_up(email)
    read_json(verify_code(smtp.wait_for_code(email), create_user()))
    assert_error(first_claimant.get("/me"), 401, "unauthenticated")
    assert_error(log_in(PASSWORD), 401, "invalid_credentials")


def test_signing_in_by_code_keeps_a_confirmed_accounts_password(
    sign_up, smtp, email, request_code, verify_code, log_in
):
    user = sign_up(email)
    read_json(verify_code(smtp.wait_for_code(email), user))
    read_json(verify_code(request_code()))
    assert log_in(PASSWORD).status_code == 200


@pytest.fixture
def reset_password(anonymous, email):
    return lambda code: anonymous.post(
        "/auth/password-reset", {"email": email, "code": code, "password": "a new password"}
    )


def test_a_reset_replaces_the_password(sign_up, smtp, email, reset_password, log_in):
    sign_up(email)
    read_json(reset_password(smtp.wait_for_code(email)))
    assert [log_in(item).status_code for item in (PASSWORD, "a new password")] == [401, 200]


def test_a_reset_confirms_the_address(sign_up, smtp, email, reset_password):
    sign_up(email)
    assert read_json(reset_password(smtp.wait_for_code(email)))["user"]["emailVerified"] is True


def test_a_reset_ends_all_other_sessions(sign_up, smtp, email, reset_password, http):
    old_device = sign_up(email)
    new_device = Client(http, read_json(reset_password(smtp.wait_for_code(email))))
    assert [device.get("/me").status_code for device in (old_device, new_device)] == [401, 200]


def test_a_reset_with_a_wrong_code_keeps_the_password(sign_up, smtp, email, reset_password, log_in):
    sign_up(email)
    assert_error(reset_password(build_wrong_code(smtp.wait_for_code(email))), 422, "invalid_code")
    assert log_in(PASSWORD).status_code == 200
