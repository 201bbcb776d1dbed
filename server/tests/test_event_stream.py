import pytest
from sqlalchemy import text

from tests.support.api import assert_error, read_json
from tests.support.streams import open_stream
from tests.support.waiting import wait_until
from tickmark.sync import router


@pytest.mark.parametrize("role", ["owner", "consultant", "auditor", "member"])
def test_a_commit_reaches_every_role(org, role):
    with open_stream(org.add_member(role), org) as events:
        org.create_standard()
        assert next(events) == "changed"


def test_an_idle_stream_pings_and_ignores_other_organisations(org, create_org, monkeypatch):
    monkeypatch.setattr(router, "PING_INTERVAL_SECONDS", 0.05)
    other = create_org(org.owner)
    with open_stream(org.owner, org) as events:
        # Skips any late notification of the organisation's creation.
        assert "ping" in events
        other.create_standard()
        assert [next(events) for _ in range(3)] == ["ping"] * 3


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
