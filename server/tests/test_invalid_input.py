import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.api import assert_error, assert_invalid_field, generate_email
from tests.support.routes import JSON_BODY_CASES, get_case_name

MEBIBYTE = 1_048_576
# Null clears these fields or stands for "none", so a rule judges it, not the schema.
NULLABLE_FIELDS = {
    "scheduledAt",
    "result",
    "notApplicableReason",
    "submissionEventId",
    "present",
    "preTestPct",
    "postTestPct",
    "comment",
}


@pytest.fixture(scope="module")
def org(create_org):
    """Shared, because no test here depends on what the others store."""
    return create_org()


def list_outcomes(org, case, value, skipped_fields=()):
    """Send `value` in each field of the case's body; map the field to the fields refused."""
    request = case.build_request(org)
    return {
        name: list(
            org.owner.send(**request | {"body": request["body"] | {name: value}}).json()["fields"]
        )
        for name in request["body"]
        if name not in skipped_fields
    }


@pytest.mark.parametrize("case", JSON_BODY_CASES, ids=get_case_name)
@pytest.mark.parametrize(
    "value",
    ["abc\0def", "abc\ud800def", 10**30, {"nested": []}, "x" * 50_001],
    ids=["nul", "lone surrogate", "huge number", "object", "long text"],
)
def test_every_field_refuses_an_invalid_value_by_name(org, case, value):
    outcomes = list_outcomes(org, case, value)
    assert outcomes == {name: [name] for name in outcomes}


@pytest.mark.parametrize("case", JSON_BODY_CASES, ids=get_case_name)
def test_null_is_refused_in_a_field_that_is_not_nullable(org, case):
    outcomes = list_outcomes(org, case, None, NULLABLE_FIELDS)
    assert outcomes == {name: [name] for name in outcomes}


@given(st.text(st.characters(), min_size=1) | st.text("\0\ud800\r\n \"'%\\{}", min_size=1))
def test_any_text_is_stored_unchanged_or_refused(org, text):
    padded_text = f"<{text}>"
    response = org.post_import([org.build_import_rows(1)[0] | {"text": padded_text}])
    if response.is_success:
        assert org.read_standard()["requirements"][-1]["text"] == padded_text
    else:
        assert_invalid_field(response, "requirements.0.text")


@pytest.mark.parametrize(
    "due_date", ["0001-01-01", "9999-12-31", "2030-02-30", "2030-01-01T10:00:00Z", 1893456000, ""]
)
def test_an_extreme_or_malformed_date_is_refused(org, due_date):
    assert_invalid_field(org.post_task(dueDate=due_date), "dueDate")


@pytest.mark.parametrize(
    "client_time",
    ["yesterday", "2030-01-01T10:00:00", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"],
)
def test_a_malformed_client_time_is_refused(org, client_time):
    assert_invalid_field(org.post_task({"Client-Time": client_time}), "Client-Time")


def test_an_overlong_idempotency_key_is_refused(org):
    assert_invalid_field(org.post_task({"Idempotency-Key": "k" * 201}), "Idempotency-Key")


def test_unstorable_base_values_are_only_compared(org):
    body = {"name": "Town Lab", "baseValues": {"name": "\0\ud800", "other": [{"a": 10**30}]}}
    assert org.owner.patch(org.path, body).status_code == 200


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"[]",
        b"\xff\xfe{",
        b"[" * 100_000,
        b'{"name": ' + b"9" * 5000 + b"}",
        b'{"\\ud800": 1}',
    ],
    ids=["truncated", "array", "not UTF-8", "deep nesting", "long number", "surrogate key"],
)
def test_a_malformed_body_is_refused(org, body):
    assert_error(org.owner.patch(org.path, body), 422, "validation_failed")


def test_a_malformed_id_in_the_path_is_refused(org):
    assert_invalid_field(org.owner.get("/tasks/%00"), "id")


def test_a_body_over_one_mebibyte_is_refused(anonymous):
    body = {"email": generate_email(), "password": "x" * MEBIBYTE}
    assert_error(anonymous.post("/auth/login", body), 413, "body_too_large")


def test_a_chunked_body_over_the_limit_is_refused(anonymous):
    response = anonymous.post("/auth/login", content=iter([bytes(MEBIBYTE), b"x"]))
    assert_error(response, 413, "body_too_large")


def test_an_import_over_ten_mebibytes_is_refused(org):
    rows = [row | {"text": "x" * 10_000} for row in org.build_import_rows(1100)]
    assert_error(org.post_import(rows), 413, "body_too_large")
