from uuid import UUID

import pytest
from pydantic import ValidationError
from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from tests.support.api import assert_error
from tickmark.activity.service import update_record
from tickmark.organisations import access, write_queue
from tickmark.organisations import router as organisations_router
from tickmark.organisations.access import lock_organisation
from tickmark.progress import router as progress_router
from tickmark.settings import Settings


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_needs_no_token(anonymous, method):
    assert anonymous.send(method, "/health").status_code == 200


def test_an_unknown_path_is_a_json_error(anonymous):
    assert_error(anonymous.get("/unknown"), 404, "not_found")


def test_an_unsupported_method_is_a_json_error(anonymous):
    assert_error(anonymous.delete("/orgs"), 405, "method_not_allowed")


def test_an_unhandled_exception_is_a_json_error_without_details(org, monkeypatch):
    def raise_error(_access):
        raise RuntimeError("secret detail")

    monkeypatch.setattr(progress_router, "compute_dashboard", raise_error)
    response = org.owner.get(f"{org.path}/dashboard", headers={"Connection": "close"})
    assert_error(response, 500, "internal_error")
    assert "secret detail" not in response.text


def test_a_lock_timeout_is_retryable(org, engine, monkeypatch):
    def lock_with_short_timeout(session, org_id):
        session.execute(text("SET LOCAL lock_timeout = '10ms'"))
        lock_organisation(session, org_id)

    monkeypatch.setattr(access, "lock_organisation", lock_with_short_timeout)
    with Session(engine) as session:
        lock_organisation(session, UUID(org.id))
        response = org.owner.patch(org.path, {"name": "Town Lab"})

    assert_error(response, 503, "unavailable")
    assert "Retry-After" in response.headers


def test_a_write_queue_timeout_is_retryable(org, monkeypatch):
    monkeypatch.setattr(write_queue, "MAX_ACTIVE_WRITER_COUNT", 0)
    monkeypatch.setattr(write_queue, "QUEUE_TIMEOUT_SECONDS", 0.01)
    assert_error(org.owner.patch(org.path, {"name": "Town Lab"}), 503, "unavailable")


def test_a_failed_commit_is_not_reported_as_success(org, engine, monkeypatch):
    def update_then_disconnect(caller, *arguments):
        update_record(caller, *arguments)
        process_id = caller.session.scalar(select(func.pg_backend_pid()))
        with engine.connect() as connection:
            connection.execute(select(func.pg_terminate_backend(process_id, 10_000)))

    monkeypatch.setattr(organisations_router, "update_record", update_then_disconnect)

    assert_error(org.owner.patch(org.path, {"name": "Town Lab"}), 503, "unavailable")
    assert org.owner.read("/orgs")[0]["name"] == "City Lab"


def test_a_large_response_is_compressed(org):
    org.import_requirements(20)
    assert org.owner.get(f"{org.path}/changes").headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("origin", "status_code"), [("https://app.example.com", 200), ("https://example.org", 400)]
)
def test_only_configured_origins_pass_a_preflight(anonymous, origin, status_code):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PATCH",
        "Access-Control-Request-Headers": "authorization, idempotency-key",
    }
    assert anonymous.send("OPTIONS", "/me", headers=headers).status_code == status_code


@pytest.mark.parametrize(
    "name", ["database_url", "secret_key", "storage_directory", "smtp_host", "mail_from"]
)
def test_a_required_setting_has_no_default(settings, monkeypatch, name):
    monkeypatch.delenv(name.upper(), raising=False)
    with pytest.raises(ValidationError, match=name):
        Settings(**settings.model_dump(exclude={name}))


def test_a_short_secret_key_is_refused(settings):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump() | {"secret_key": "k" * 31})
