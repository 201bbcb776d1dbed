import asyncio
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.api import assert_error, read_json
from tests.support.streams import open_stream
from tests.support.waiting import wait_until
from tickmark.sync import router
from tickmark.sync.streams import StreamRegistry


@pytest.mark.parametrize("role", ["owner", "consultant", "auditor", "member"])
def test_a_commit_reaches_every_role(org, role):
    with open_stream(org.add_member(role), org) as events:
        org.create_standard()
        assert next(events) == "changed"


def test_an_idle_stream_pings(org, http, monkeypatch):
    monkeypatch.setattr(router, "PING_INTERVAL_SECONDS", 0.05)
    # Not open_stream, because a ping can precede the initial `changed`.
    with http.stream("GET", f"{org.path}/events", headers=org.owner.headers) as response:
        assert "event: ping" in response.iter_lines()


def test_a_change_signals_only_its_organisations_streams():
    async def list_signalled_streams():
        registry, org_ids = StreamRegistry(), [uuid4(), uuid4()]
        streams = [registry.generate_events(org_id, uuid4(), AsyncMock()) for org_id in org_ids]
        for stream in streams:
            await anext(stream)
        registry.signal_change(str(org_ids[0]))
        next_events = [asyncio.ensure_future(anext(stream)) for stream in streams]
        await next_events[0]
        return [event.done() for event in next_events]

    assert asyncio.run(list_signalled_streams()) == [True, False]


def test_a_non_member_cannot_connect(org, create_user):
    assert_error(create_user().get(f"{org.path}/events"), 403, "not_a_member")


def test_a_removed_member_cannot_connect(org):
    org.remove_member(org.member)
    assert_error(org.member.get(f"{org.path}/events"), 403, "not_a_member")


@pytest.mark.parametrize(
    "end_access",
    [
        lambda org: org.owner.delete(org.get_member_path(org.member)),
        lambda org: org.member.post("/auth/logout"),
        lambda org: org.owner.delete(org.path),
    ],
    ids=["removal", "sign-out", "organisation deletion"],
)
def test_the_stream_ends_with_access(org, end_access):
    with open_stream(org.member, org) as events:
        read_json(end_access(org))
        assert "ping" not in events


def test_a_colleagues_removal_leaves_the_stream_open(org):
    colleague = org.member
    with open_stream(org.owner, org) as events:
        org.remove_member(colleague)
        assert next(events) == "changed"
        org.create_standard()
        assert next(events) == "changed"


def test_open_streams_hold_no_database_connection(org, app):
    with open_stream(org.owner, org), open_stream(org.member, org):
        wait_until(lambda: app.state.database.engine.pool.checkedout() == 0)
        assert org.owner.get("/me").status_code == 200


def test_streams_are_signalled_after_the_listener_reconnects(org, engine):
    statement = text("""
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = 'tickmark-listener'
    """)
    with open_stream(org.owner, org) as events, engine.connect() as connection:
        assert connection.execute(statement).all() == [(True,)]
        assert next(events) == "changed"


def test_streams_are_signalled_after_a_malformed_notification(org, engine):
    with open_stream(org.owner, org) as events:
        with engine.begin() as connection:
            connection.execute(text("NOTIFY changes, 'not an id'"))
        assert next(events) == "changed"
