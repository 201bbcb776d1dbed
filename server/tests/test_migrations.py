import json
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, insert, select, text

from tests.support.database import build_alembic_config, create_temporary_database
from tickmark.accounts.models import User
from tickmark.database import build_engine_url
from tickmark.organisations.models import Organisation
from tickmark.sync.models import ChangeLogEntry, StoredResponse

USER_ID, ORG_ID = uuid4(), uuid4()


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def config(database_url):
    return build_alembic_config(database_url)


@pytest.fixture
def connection(database_url):
    """A connection to a database with one user and one organisation."""
    url = build_engine_url(database_url)
    with create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect() as result:
        result.execute(insert(User).values(id=USER_ID, email="asha@example.com"))
        fields = {"name": "City Lab", "sector": "lab", "time_zone": "UTC"}
        result.execute(insert(Organisation).values(id=ORG_ID, owner_id=USER_ID, **fields))
        yield result


def test_migrations_match_the_models_also_after_a_downgrade(config):
    command.downgrade(config, "base")
    command.upgrade(config, "head")
    command.check(config)


def test_downgrades_remove_the_change_log_entries_of_dropped_tables(config, connection):
    connection.execute(
        text("""
            INSERT INTO change_log (record_id, record_type, org_id, revision)
            SELECT gen_random_uuid(), tgrelid::regclass, :org_id, 1 + row_number() OVER ()
            FROM pg_trigger WHERE tgname = 'log_insert'
        """),
        {"org_id": ORG_ID},
    )

    command.downgrade(config, "0001")

    tracked_tables = text("SELECT tgrelid::regclass FROM pg_trigger WHERE tgname = 'log_insert'")
    logged_tables = select(ChangeLogEntry.record_type)
    assert set(connection.scalars(logged_tables)) == set(connection.scalars(tracked_tables))


def test_each_downgrade_that_drops_a_collection_invalidates_the_cursors(config, connection):
    sync_epochs = [connection.scalar(select(Organisation.sync_epoch))]
    for revision in ("0005", "0002", "0001"):
        command.downgrade(config, revision)
        sync_epochs.append(connection.scalar(select(Organisation.sync_epoch)))
    assert len(set(sync_epochs)) == len(sync_epochs)


def test_0009_gives_stored_addresses_their_organisation(config, connection):
    command.downgrade(config, "0008")
    responses = {
        "invite": (f"POST /orgs/{ORG_ID}/invites", {"orgId": str(ORG_ID)}),
        "deleted organisation": (f"POST /invites/{uuid4()}/resend", {"orgId": str(uuid4())}),
        "acceptance": (f"POST /invites/{uuid4()}/accept", {"id": str(ORG_ID)}),
        "removal": (f"DELETE /orgs/{ORG_ID}/members/{USER_ID}", None),
    }
    for key, (request_line, body) in responses.items():
        fields = {"request_line": request_line, "body": json.dumps(body).encode() if body else b""}
        connection.execute(
            insert(StoredResponse).values(
                user_id=USER_ID, idempotency_key=key, status_code=200, **fields
            )
        )

    command.upgrade(config, "0009")

    rows = connection.execute(select(StoredResponse.idempotency_key, StoredResponse.org_id))
    assert dict(rows.all()) == {"invite": ORG_ID, "acceptance": None, "removal": None}
