from functools import partial

import pytest

from tests.support.api import assert_error, assert_invalid_field, generate_id, read_json
from tests.support.tables import list_tables_containing


def test_a_new_account_has_no_organisations(create_user):
    assert create_user().read("/orgs") == []


def test_the_creator_owns_a_new_organisation_without_a_percentage(sign_up):
    user, org_id = sign_up(), generate_id()
    response = user.post("/orgs", {"id": org_id, "name": " City Lab ", "sector": "lab"})

    expected = {"id": org_id, "name": "City Lab", "ownerId": user.id, "role": "owner"}
    assert response.status_code == 201
    assert response.json().items() >= (expected | {"overallPercent": None}).items()
    assert user.read("/orgs") == [response.json()]


def test_a_legacy_time_zone_name_is_accepted(create_org):
    assert create_org(timeZone="Asia/Calcutta").owner.read("/orgs")[0]["utcOffsetMinutes"] == 330


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Asia", "../UTC", "localtime"])
def test_an_unknown_time_zone_is_refused(org, time_zone):
    assert_invalid_field(org.owner.patch(org.path, {"timeZone": time_zone}), "timeZone")


def test_organisations_are_sorted_by_name_without_case(create_org, create_user):
    user = create_user()
    for name in ("beta", "Gamma", "Alpha"):
        create_org(user, name=name)
    assert [item["name"] for item in user.read("/orgs")] == ["Alpha", "beta", "Gamma"]


def test_listing_takes_the_same_number_of_queries_for_more_organisations(
    org, create_org, count_queries
):
    list_organisations = partial(org.owner.read, "/orgs")
    query_count = count_queries(list_organisations)
    for _ in range(3):
        create_org(org.owner).create_requirement()
    assert count_queries(list_organisations) == query_count


def test_an_edit_changes_only_the_given_fields(org):
    edited = read_json(org.owner.patch(org.path, {"name": "Town Lab"}))
    assert (edited["name"], edited["sector"]) == ("Town Lab", "lab")


def test_a_deleted_organisation_is_gone_for_its_members(org):
    org.create_submitted_task(requirementIds=org.import_requirements(2))

    read_json(org.owner.delete(org.path))

    assert org.member.read("/orgs") == []
    assert_error(org.member.get(f"{org.path}/changes"), 403, "not_a_member")


def test_no_table_keeps_the_text_of_a_deleted_organisation(org, engine):
    description = generate_id()
    read_json(org.post_task({"Idempotency-Key": generate_id()}, description=description))
    assert list_tables_containing(engine, description) == {"stored_responses", "tasks"}

    read_json(org.owner.delete(org.path))
    assert list_tables_containing(engine, description) == set()


def test_an_existing_organisation_id_cannot_be_claimed(org, create_user):
    response = create_user().post("/orgs", {"id": org.id, "name": "Mine", "sector": "lab"})
    assert_error(response, 409, "id_conflict")
