from collections import defaultdict

import pytest

from tests.support.account_routes import INVITEE_CASES, PUBLIC_CASES, SIGNED_IN_CASES, STREAM_CASE
from tests.support.api import Device, assert_error, generate_id, get_outcome
from tests.support.routes import ALL_ROLES, ROUTE_CASES, get_case_name

PUBLIC_ROUTES = {case.name for case in PUBLIC_CASES}
PRIVATE_ROUTES = {
    case.name for case in (*ROUTE_CASES, *SIGNED_IN_CASES, *INVITEE_CASES, STREAM_CASE)
}


def test_every_route_has_an_expectation(app):
    routes = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    }
    assert routes == PUBLIC_ROUTES | PRIVATE_ROUTES


@pytest.mark.parametrize("route", sorted(PRIVATE_ROUTES))
def test_a_token_is_required(anonymous, route):
    method, template = route.split()
    path = template.format_map(defaultdict(generate_id))
    assert_error(anonymous.send(method, path), 401, "unauthenticated")


@pytest.mark.parametrize("case", PUBLIC_CASES, ids=get_case_name)
def test_a_public_route_needs_no_token(org, anonymous, case):
    outcome = get_outcome(anonymous.send(**case.build_request(org)))
    assert outcome in {None, "invalid_credentials", "invalid_code"}


def create_each_caller(org):
    """Return a non-member, a removed member and a new member of each role."""
    removed_owner = org.add_member("owner")
    org.remove_member(removed_owner)
    return [org.create_user(), removed_owner, *map(org.add_member, sorted(ALL_ROLES))]


@pytest.mark.parametrize("case", SIGNED_IN_CASES, ids=get_case_name)
def test_any_signed_in_user_may_call_an_account_route(org, case):
    request = case.build_request(org)
    assert {get_outcome(user.send(**request)) for user in create_each_caller(org)} == {None}


@pytest.mark.parametrize("case", INVITEE_CASES, ids=get_case_name)
def test_an_invite_is_refused_to_every_other_address(org, case):
    request = case.build_request(org)
    outcomes = {get_outcome(user.send(**request)) for user in create_each_caller(org)}
    assert outcomes == {"invite_email_mismatch"}


@pytest.mark.parametrize("role", sorted(ALL_ROLES))
@pytest.mark.parametrize("case", ROUTE_CASES, ids=get_case_name)
def test_only_the_allowed_roles_are_authorised(org, case, role):
    response = org.add_member(role).send(**case.build_request(org))
    assert get_outcome(response) == (None if role in case.allowed_roles else "role_forbidden")


@pytest.mark.parametrize("case", ROUTE_CASES, ids=get_case_name)
def test_non_members_read_and_change_nothing(org, create_org, case):
    request = case.build_request(org)
    removed_owner = org.add_member("owner")
    org.remove_member(removed_owner)
    device = Device(org.owner, org)
    cursor = device.cursor

    for non_member in (create_org().owner, removed_owner):
        response = non_member.send(**request)
        assert_error(response, 403, "not_a_member")
        assert response.json()["orgId"] == org.id
    assert device.pull_page()["cursor"] == cursor


@pytest.mark.parametrize(
    "send_request",
    [
        lambda org, other: org.post_task(assigneeId=other.owner.id),
        lambda org, other: org.post_task(requirementIds=[other.create_requirement()["id"]]),
        lambda org, other: org.owner.patch(
            f"/tasks/{org.create_task()['id']}", {"assigneeId": other.owner.id}
        ),
        lambda org, other: org.owner.patch(
            f"/tasks/{org.create_task()['id']}", {"requirementIds": other.import_requirements(1)}
        ),
        lambda org, other: org.owner.patch(
            f"/requirements/{org.create_requirement()['id']}", {"chapterId": other.chapter["id"]}
        ),
        lambda org, other: org.post_import(other.build_import_rows(1)),
        lambda org, other: org.patch_tasks([other.create_task()], assigneeId=org.owner.id),
        lambda org, other: org.patch_tasks([org.create_task()], assigneeId=other.owner.id),
        lambda org, other: org.post_tasks([{}, {"assigneeId": other.owner.id}]),
        lambda org, other: org.post_tasks([{}, {"requirementIds": other.import_requirements(1)}]),
        lambda org, other: org.owner.delete(org.get_member_path(other.owner)),
    ],
)
def test_an_id_from_another_organisation_is_not_found(org, create_org, send_request):
    assert_error(send_request(org, create_org()), 404, "not_found")


def test_an_import_cannot_overwrite_another_organisations_requirement(org, create_org):
    other = create_org()
    requirement = other.create_requirement()
    rows = [org.build_import_rows(1)[0] | {"id": requirement["id"]}]

    assert_error(org.post_import(rows), 409, "id_conflict")
    assert other.read_standard()["requirements"][0]["text"] == requirement["text"]


def test_an_id_of_another_record_type_is_not_found(org):
    assert_error(org.owner.delete(f"/tasks/{org.standard['id']}"), 404, "not_found")
