from functools import partial
from uuid import UUID

import pytest
from sqlalchemy.orm import Session

from tests.support.api import Device, assert_error, generate_id, get_outcome, read_json
from tests.support.routes import ALL_ROLES, EDITORS
from tests.support.waiting import run_concurrently
from tickmark.members.models import Member


@pytest.fixture
def target(org, create_org):
    return create_org(owner=org.owner)


def post_copy(client, source, target, **options):
    return client.post(f"/standards/{source.standard['id']}/copy", {"orgId": target.id}, **options)


def list_standards(org):
    return org.owner.read(f"{org.path}/standards")


def describe_contents(standard):
    titles = {chapter["id"]: chapter["title"] for chapter in standard["chapters"]}
    rows = [
        (titles[row["chapterId"]], row["code"], row["text"]) for row in standard["requirements"]
    ]
    return standard["template"], standard["code"], standard["title"], list(titles.values()), rows


def test_a_copy_has_the_same_chapters_and_requirements_in_order(org, target):
    org.import_requirements(12)
    chapter = {"id": generate_id(), "code": "2", "title": "Safety"}
    row = {"chapterId": chapter["id"], "code": "1.10", "text": "Wear gloves"}
    read_json(org.post_import([row], chapters=[chapter]))

    copy = read_json(post_copy(org.owner, org, target))

    copied_standard = org.owner.read(f"/standards/{copy['id']}")
    assert describe_contents(copied_standard) == describe_contents(org.read_standard())


def test_a_copy_reaches_the_targets_devices(org, target):
    org.import_requirements(3)
    device = Device(target.member, target)
    read_json(post_copy(org.owner, org, target))
    assert len(device.pull()["requirements"]) == 3


def test_a_copy_has_no_tasks_and_no_exclusions(org, target):
    [requirement_id] = org.import_requirements(1)
    org.create_task(requirementIds=[requirement_id])
    exclusion = {"applicable": False, "notApplicableReason": "No blood bank"}
    read_json(org.owner.patch(f"/requirements/{requirement_id}", exclusion))

    copy = read_json(post_copy(org.owner, org, target))

    [copied] = org.owner.read(f"/standards/{copy['id']}")["requirements"]
    assert (copied["applicable"], copied["notApplicableReason"], copied["status"]) == (
        True,
        None,
        "not_started",
    )


@pytest.mark.parametrize("role", sorted(ALL_ROLES))
def test_copying_requires_an_editor_role_in_the_target(org, create_org, engine, role):
    target = create_org()
    with Session(engine) as session, session.begin():
        session.add(Member(id=UUID(org.owner.id), org_id=UUID(target.id), role=role))
    outcome = get_outcome(post_copy(org.owner, org, target))
    assert outcome == (None if role in EDITORS else "role_forbidden")


def test_a_non_member_of_the_target_stores_nothing(org, create_org):
    target = create_org()
    response = post_copy(org.owner, org, target)
    assert_error(response, 403, "not_a_member")
    assert (response.json()["orgId"], list_standards(target)) == (target.id, [])


def test_a_non_member_of_the_source_gets_no_copy(org, create_org):
    target = create_org()
    response = post_copy(target.owner, org, target)
    assert_error(response, 403, "not_a_member")
    assert (response.json()["orgId"], list_standards(target)) == (org.id, [])


def test_a_deleted_standard_is_not_found(org, target):
    read_json(org.owner.delete(f"/standards/{org.standard['id']}"))
    assert_error(post_copy(org.owner, org, target), 404, "not_found")


def test_concurrent_repeats_make_one_copy(org, target):
    org.import_requirements(1)
    headers = {"Idempotency-Key": generate_id()}
    responses = run_concurrently([partial(post_copy, org.owner, org, target, headers=headers)] * 4)
    [copy] = list_standards(target)
    assert [read_json(response)["id"] for response in responses] == [copy["id"]] * 4


def test_copies_in_opposite_directions_do_not_deadlock(org, target):
    org.import_requirements(50)
    target.import_requirements(50)
    calls = [partial(post_copy, org.owner, *pair) for pair in ((org, target), (target, org))]
    assert [response.status_code for response in run_concurrently(calls * 3)] == [201] * 6
