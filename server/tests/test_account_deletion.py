from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import select, update

from tests.support.api import PASSWORD, Device, assert_error, generate_id, get_outcome, read_json
from tests.support.tables import count_blocked_transactions, list_tables_containing
from tests.support.waiting import run_concurrently, wait_until
from tickmark.accounts.codes import SENT_CODE_LIMIT
from tickmark.accounts.models import User
from tickmark.members.models import Member


def delete_account(client):
    read_json(client.delete("/me"))


def test_the_token_and_the_password_stop_working(sign_up, anonymous):
    user = sign_up()
    delete_account(user)
    assert_error(user.get("/me"), 401, "unauthenticated")
    response = anonymous.post("/auth/login", {"email": user.email, "password": PASSWORD})
    assert_error(response, 401, "invalid_credentials")


def test_the_password_hash_is_erased(sign_up, engine):
    user = sign_up()
    delete_account(user)
    with engine.connect() as connection:
        assert connection.scalar(select(User.password_hash).filter_by(id=UUID(user.id))) is None


def test_the_address_can_sign_up_as_a_new_account(org, sign_up):
    delete_account(org.member)
    assert sign_up(org.member.email).read("/orgs") == []


@pytest.mark.parametrize("role", ["owner", "consultant", "auditor", "member"])
def test_devices_get_a_removed_member_with_a_name_and_no_address(org, role):
    user = org.add_member(role)
    device = Device(org.owner, org)
    delete_account(user)
    member = device.pull()["members"][user.id]
    assert (member["status"], member["email"]) == ("removed", None)
    assert member["displayName"] == "Asha Rao"


def test_an_organisation_that_was_left_earlier_loses_the_address_too(org):
    org.remove_member(org.member)
    device = Device(org.owner, org)
    delete_account(org.member)
    assert device.pull()["members"][org.member.id]["email"] is None


def test_history_and_evidence_stay(org):
    task = org.create_submitted_task()
    detail = org.read_task(task)
    delete_account(org.member)
    assert org.read_task(task) == detail


def test_an_unrelated_organisation_is_unchanged(org, create_org):
    other = create_org()
    other.create_invite()
    device = Device(other.owner, other)
    cursor = device.cursor
    delete_account(org.member)
    assert device.pull_page()["cursor"] == cursor


def test_an_only_owner_is_refused_with_the_organisations_names(org, create_org):
    create_org(owner=org.owner, name="Apex Castings")
    create_org(owner=org.owner, name="Shared Clinic").add_member("owner")
    response = org.owner.delete("/me")
    assert_error(response, 409, "last_owner")
    assert response.json()["organisationNames"] == ["Apex Castings", "City Lab"]
    assert len(org.owner.read("/orgs")) == 3


def test_ownership_passes_to_another_owner(org):
    other_owner = org.add_member("owner")
    delete_account(org.owner)
    assert other_owner.read("/orgs")[0]["ownerId"] == other_owner.id


def test_one_of_two_owners_remains_when_both_delete_at_once(org):
    owners = [org.owner, org.add_member("owner")]
    responses = run_concurrently([partial(owner.delete, "/me") for owner in owners])
    assert sorted(map(get_outcome, responses), key=str) == [None, "last_owner"]


def test_a_concurrent_creation_leaves_no_deleted_owner(create_user, engine):
    user = create_user()
    post_organisation = partial(user.post, "/orgs", {"name": "City Lab", "sector": "lab"})
    deletion, *_ = run_concurrently(
        [partial(user.delete, "/me"), post_organisation, post_organisation]
    )
    with engine.connect() as connection:
        membership_ids = connection.scalars(select(Member.org_id).filter_by(id=UUID(user.id))).all()
    assert deletion.is_success != bool(membership_ids)


def test_a_rename_that_waits_for_the_deletion_is_unauthenticated(create_user, engine):
    user = create_user()
    with ThreadPoolExecutor(1) as executor, engine.begin() as connection:
        connection.execute(update(User).filter_by(id=UUID(user.id)).values(email=None))
        rename = executor.submit(user.patch, "/me", {"displayName": "Asha Menon"})
        wait_until(lambda: count_blocked_transactions(connection) == 1)
    assert_error(rename.result(), 401, "unauthenticated")


def test_no_table_keeps_the_address(org, create_org, engine, smtp, monkeypatch):
    user, other = org.member, create_org()
    monkeypatch.setattr(smtp, "is_available", False)
    read_json(user.post("/auth/code", {"email": user.email}))
    for client, method, path, body in [
        (other.owner, "POST", f"{other.path}/invites", {"email": user.email, "role": "member"}),
        (org.owner, "PATCH", org.get_member_path(user), {"role": "auditor"}),
        (user, "PATCH", "/me", {"displayName": "Asha Menon"}),
    ]:
        read_json(client.send(method, path, body, headers={"Idempotency-Key": generate_id()}))
    assert list_tables_containing(engine, user.email) == {
        "activity",
        "email_codes",
        "invites",
        "outbox_messages",
        "stored_responses",
        "users",
    }

    delete_account(user)
    assert list_tables_containing(engine, user.email) == set()


def test_no_table_keeps_the_address_of_a_declined_invite(org, create_user, engine):
    user = create_user()
    body, headers = {"email": user.email, "role": "member"}, {"Idempotency-Key": generate_id()}
    invite = read_json(org.owner.post(f"{org.path}/invites", body, headers=headers))
    read_json(user.post(f"/invites/{invite['id']}/decline"))
    delete_account(user)
    assert list_tables_containing(engine, user.email) == set()


def test_a_repeated_invite_does_not_bring_the_address_back(org, create_user):
    user = create_user()
    body, headers = {"email": user.email, "role": "member"}, {"Idempotency-Key": generate_id()}
    send_invite = partial(org.owner.post, f"{org.path}/invites", body, headers=headers)
    send_invite()
    delete_account(user)
    assert read_json(send_invite())["invitedEmail"] == ""
    assert Device(org.owner, org).records["invites"] == {}


def test_an_unconfirmed_account_leaves_the_invites_of_its_address(org, sign_up):
    invite = org.create_invite()
    delete_account(sign_up(invite["invitedEmail"]))
    assert list(Device(org.owner, org).records["invites"]) == [invite["id"]]


def test_deletion_does_not_reset_the_limit_on_codes(create_user, anonymous):
    user = create_user()
    request_code = partial(anonymous.post, "/auth/code", {"email": user.email})
    for _ in range(SENT_CODE_LIMIT.max_count):
        request_code()
    delete_account(user)
    assert_error(request_code(), 429, "rate_limited")
