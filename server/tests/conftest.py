from functools import partial
from uuid import uuid4

import httpx2
import hypothesis
import pytest
from sqlalchemy import event

from tests.support.api import PASSWORD, Client, generate_email, read_json
from tests.support.audit import AuditFixture
from tests.support.database import create_temporary_database
from tests.support.organisation import OrganisationFixture
from tests.support.server import run_server, serve_in_thread
from tests.support.smtp import SmtpReceiver
from tests.support.users import insert_user
from tests.support.waiting import TIMEOUT_SECONDS
from tickmark import jobs
from tickmark.accounts import passwords
from tickmark.database import Database
from tickmark.main import create_app
from tickmark.settings import Settings

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=25,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def _lower_bcrypt_cost():
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(passwords, "BCRYPT_ROUNDS", 4)
        yield


@pytest.fixture(scope="session", autouse=True)
def _postpone_jobs():
    """Tests call these jobs themselves. A scheduled run would write to every test's data."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for job_name in ("DAILY_JOB", "PURGE", "SWEEP"):
            monkeypatch.setattr(jobs, f"{job_name}_INTERVAL_SECONDS", 100 * 365 * 24 * 3600)
        yield


@pytest.fixture(scope="session")
def smtp():
    with serve_in_thread(SmtpReceiver()) as receiver:
        yield receiver


@pytest.fixture(scope="session")
def settings(smtp, tmp_path_factory):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            secret_key=uuid4().hex,
            storage_directory=tmp_path_factory.mktemp("storage"),
            smtp_host="127.0.0.1",
            smtp_port=smtp.server_address[1],
            smtp_security="none",
            smtp_username="",
            mail_from="Tickmark <tickmark@example.com>",
            cors_origins="https://app.example.com",
        )


@pytest.fixture(scope="session")
def engine(settings):
    engine = Database(settings.database_url).engine
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings)


@pytest.fixture(scope="session")
def http(app):
    with (
        run_server(app) as base_url,
        httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        yield client


@pytest.fixture(scope="session")
def anonymous(http):
    return Client(http)


@pytest.fixture(scope="session")
def create_user(http, engine, settings):
    return partial(insert_user, http, engine, settings)


@pytest.fixture(scope="session")
def sign_up(http, anonymous):
    def post_sign_up(email=None):
        body = {"email": email or generate_email(), "password": PASSWORD, "displayName": "Ravi"}
        return Client(http, read_json(anonymous.post("/auth/signup", body)))

    return post_sign_up


@pytest.fixture(scope="session")
def create_org(create_user, engine):
    return partial(OrganisationFixture, create_user, engine)


@pytest.fixture
def org(create_org):
    return create_org()


@pytest.fixture
def audit(org):
    return AuditFixture(org)


@pytest.fixture
def list_new_files(settings):
    """List the files that storage has gained since the test began."""

    def list_files():
        return {path for path in settings.storage_directory.rglob("*") if path.is_file()}

    initial_files = list_files()
    return lambda: list(list_files() - initial_files)


@pytest.fixture
def count_queries(app, http):
    def count_call_queries(call):
        statements = []

        def record_statement(_connection, _cursor, statement, *_details):
            if "outbox_messages" not in statement:
                statements.append(statement)

        event.listen(app.state.database.engine, "before_cursor_execute", record_statement)
        try:
            call()
        finally:
            event.remove(app.state.database.engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_call_queries
