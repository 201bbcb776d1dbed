from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from tests.support.api import Device, assert_error, generate_email, read_json
from tickmark.members import invites

PAST_EXPIRY = timedelta(days=14, seconds=1)


@pytest.fixture
def invitee(create_user):
    return create_user()


@pytest.fixture
def invite_path(org, invitee):
    return f"/invites/{org.create_invite(invitee.email, 'consultant')['id']}"


def test_an_invite_appears_once_the_address_is_confirmed_in_another_case(org, sign_up, smtp):
    org.create_invite("Quality.Lead@Example.com")
    user = sign_up("quality.lead@example.com")
    read_json(
        user.post("/auth/verify", {"email": user.email, "code": smtp.wait_for_code(user.email)})
    )

    [invite] = user.read("/invites")

    assert (invite["organisationName"], invite["invitedByName"]) == ("City Lab", "Asha Rao")


def test_an_unconfirmed_account_neither_sees_nor_answers_invites(org, sign_up):
    invite = org.create_invite()
    user = sign_up(invite["invitedEmail"])
    assert_error(user.get("/invites"), 403, "email_unverified")
    for action in ("accept", "decline"):
        assert_error(user.post(f"/invites/{invite['id']}/{action}"), 403, "email_unverified")


def test_an_unconfirmed_owner_cannot_invite(create_org, sign_up):
    assert_error(create_org(sign_up()).post_invite(generate_email()), 403, "email_unverified")


def test_accepting_adds_the_organisation_beside_the_others(invitee, invite_path, create_org):
    create_org(invitee, name="Another Client")
    accepted = read_json(invitee.post(f"{invite_path}/accept"))
    assert accepted["role"] == "consultant"
    assert invitee.read("/orgs")[1:] == [accepted]


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_an_answered_invite_leaves_the_owners_device(org, invitee, invite_path, action):
    device = Device(org.owner, org)
    read_json(invitee.post(f"{invite_path}/{action}"))
    assert device.pull()["invites"] == {}


def test_declining_grants_no_membership(invitee, invite_path):
    read_json(invitee.post(f"{invite_path}/decline"))
    assert invitee.read("/orgs") == []


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_another_account_cannot_answer(invite_path, create_user, action):
    assert_error(create_user().post(f"{invite_path}/{action}"), 403, "invite_email_mismatch")


def test_a_revoked_invite_cannot_be_accepted(org, invitee, invite_path):
    read_json(org.owner.delete(invite_path))
    assert_error(invitee.post(f"{invite_path}/accept"), 404, "not_found")


def test_an_invite_lasts_until_the_end_of_its_14_days(invitee, invite_path):
    with time_machine.travel(timedelta(days=13, hours=23)):
        assert invitee.post(f"{invite_path}/accept").status_code == 200


def test_an_invite_expires_after_14_days(invitee, invite_path):
    with time_machine.travel(PAST_EXPIRY):
        assert invitee.read("/invites") == []
        assert_error(invitee.post(f"{invite_path}/accept"), 409, "invite_expired")


def test_resending_renews_an_expired_invite(org, invitee, invite_path):
    with time_machine.travel(PAST_EXPIRY):
        read_json(org.owner.post(f"{invite_path}/resend"))
        assert invitee.post(f"{invite_path}/accept").status_code == 200


def test_resending_sends_a_second_message(org, invitee, invite_path, smtp):
    read_json(org.owner.post(f"{invite_path}/resend"))
    subjects = [smtp.wait_for_message(invitee.email)["Subject"] for _ in range(2)]
    assert subjects == ["Join City Lab on Tickmark"] * 2


def test_a_pending_invite_cannot_be_repeated(org):
    assert_error(org.post_invite(org.create_invite()["invitedEmail"]), 409, "already_invited")


def test_a_new_invite_replaces_an_expired_one(org):
    expired = org.create_invite()
    with time_machine.travel(PAST_EXPIRY):
        invite = org.create_invite(expired["invitedEmail"])
    assert list(Device(org.owner, org).records["invites"]) == [invite["id"]]


def test_a_removed_member_can_rejoin_in_another_role(org):
    org.remove_member(org.member)
    invite = org.create_invite(org.member.email, "auditor")
    read_json(org.member.post(f"/invites/{invite['id']}/accept"))
    assert [item["role"] for item in org.member.read("/orgs")] == ["auditor"]


def test_sent_and_resent_invites_share_a_limit(org, monkeypatch):
    monkeypatch.setattr(
        invites, "SENT_INVITE_LIMIT", replace(invites.SENT_INVITE_LIMIT, max_count=2)
    )
    read_json(org.owner.post(f"/invites/{org.create_invite()['id']}/resend"))

    assert_error(org.post_invite(generate_email()), 429, "rate_limited")
    assert len(Device(org.owner, org).records["invites"]) == 1
