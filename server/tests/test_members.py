from functools import partial

import pytest

from tests.support.api import Device, assert_error, get_outcome, read_json
from tests.support.waiting import run_concurrently


def test_a_removed_member_no_longer_lists_the_organisation(org):
    org.remove_member(org.member)
    assert org.member.read("/orgs") == []


def test_a_removed_member_keeps_a_named_record(org):
    device = Device(org.owner, org)
    org.remove_member(org.member)
    member = device.pull()["members"][org.member.id]
    assert (member["status"], member["displayName"]) == ("removed", "Asha Rao")


@pytest.mark.parametrize("role", ["owner", "consultant", "auditor", "member"])
def test_every_role_can_leave(org, role):
    user = org.add_member(role)
    assert user.delete(org.get_member_path(user)).status_code == 204


def test_the_last_owner_cannot_leave(org):
    org.remove_member(org.add_member("owner"))
    assert_error(org.owner.delete(org.get_member_path(org.owner)), 409, "last_owner")


def test_the_last_owner_cannot_be_demoted(org):
    response = org.owner.patch(org.get_member_path(org.owner), {"role": "member"})
    assert_error(response, 409, "last_owner")


def test_owner_id_moves_to_a_remaining_owner(org):
    second_owner = org.add_member("owner")
    org.remove_member(org.owner)
    assert second_owner.read("/orgs")[0]["ownerId"] == second_owner.id


def test_one_owner_remains_when_two_demote_each_other(org):
    owners = [org.owner, org.add_member("owner")]
    responses = run_concurrently(
        [
            partial(caller.patch, org.get_member_path(target), {"role": "member"})
            for caller, target in (owners, owners[::-1])
        ]
    )
    assert {get_outcome(response) for response in responses} == {None, "role_forbidden"}
    roles = [member["role"] for member in org.owner.read(f"{org.path}/members")]
    assert sorted(roles) == ["member", "owner"]


def test_a_role_change_applies_to_the_next_request(org):
    org.change_role(org.member, "consultant")
    read_json(org.member.delete(f"/standards/{org.standard['id']}"))
    assert org.member.read("/orgs")[0]["role"] == "consultant"


def test_a_removed_member_cannot_be_given_a_role(org):
    org.remove_member(org.member)
    response = org.owner.patch(org.get_member_path(org.member), {"role": "owner"})
    assert_error(response, 404, "not_found")
