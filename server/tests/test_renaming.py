"""A member record shows the user's name, so a rename is a write to each organisation."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import insert, update
from sqlalchemy.orm import Session

from tests.support.api import Device, read_json
from tests.support.tables import count_blocked_transactions
from tests.support.waiting import wait_until
from tickmark.accounts import service
from tickmark.accounts.models import User
from tickmark.members.models import Member
from tickmark.organisations.access import lock_organisation
from tickmark.sync.records import log_records_again

RENAME_BODY = {"displayName": "Dr Rao"}


def wait_until_done_or_blocked(request, connection):
    wait_until(lambda: request.done() or count_blocked_transactions(connection))


def test_a_rename_reaches_every_organisation(org, create_org):
    devices = [Device(org.owner, item) for item in (org, create_org(org.owner))]

    read_json(org.owner.patch("/me", {"displayName": " Dr Rao "}))

    names = [device.pull()["members"][org.owner.id]["displayName"] for device in devices]
    assert names == ["Dr Rao", "Dr Rao"]


def test_switching_the_daily_email_changes_no_member_record(org):
    device = Device(org.owner, org)
    read_json(org.owner.patch("/me", {"digestEnabled": False}))
    assert device.pull_page()["records"]["members"] == []


def test_a_rename_waits_for_an_organisation_that_was_joined_meanwhile(org, create_user, engine):
    user = create_user()
    user_id, org_id = UUID(user.id), UUID(org.id)
    with ThreadPoolExecutor(1) as executor, Session(engine) as other_writer:
        with engine.begin() as connection:
            connection.execute(update(User).filter_by(id=user_id).values(digest_enabled=True))
            rename = executor.submit(user.patch, "/me", RENAME_BODY)
            wait_until(lambda: count_blocked_transactions(connection))
            other_writer.execute(insert(Member).values(id=user_id, org_id=org_id, role="member"))
            other_writer.commit()
            lock_organisation(other_writer, org_id)
        wait_until_done_or_blocked(rename, other_writer.connection())

        assert not rename.done()


def test_joining_during_a_rename_delivers_the_new_name(org, create_user, monkeypatch):
    user = create_user()
    accept_path = f"/invites/{org.create_invite(user.email)['id']}/accept"
    device = Device(org.owner, org)

    def log_then_join(session, *arguments):
        log_records_again(session, *arguments)
        wait_until_done_or_blocked(executor.submit(user.post, accept_path), session.connection())
        device.pull()

    monkeypatch.setattr(service, "log_records_again", log_then_join)
    with ThreadPoolExecutor(1) as executor:
        read_json(user.patch("/me", RENAME_BODY))

    assert device.pull()["members"][user.id]["displayName"] == "Dr Rao"
