import pytest

from tests.support.api import Device, assert_error, assert_invalid_field, generate_id, read_json

NOT_APPLICABLE = {"applicable": False, "notApplicableReason": "No blood bank"}


def list_values(records, field_name):
    return [record[field_name] for record in records]


def patch_requirement(org, requirement, body):
    return org.owner.patch(f"/requirements/{requirement['id']}", body)


def test_a_standard_is_created_with_its_chapters_in_body_order(org):
    chapters = [{"code": code, "title": "Chapter"} for code in ("MOM", "AAC", "")]
    org.standard = org.create_standard(template="NABH", chapters=chapters)
    stored = org.read_standard()["chapters"]
    assert list_values(stored, "code") == ["MOM", "AAC", ""]
    assert list_values(stored, "order") == [0, 1, 2]


def test_four_imported_requirements_are_not_started_at_zero_percent(org):
    org.import_requirements(4)
    standard = org.read_standard()
    assert standard["percent"] == 0
    assert list_values(standard["requirements"], "status") == ["not_started"] * 4


def test_codes_are_text_that_keeps_its_order_and_may_repeat(org):
    codes = ["1.2", "1.10", "COP.2.a", "COP.10.a", "1.10"]
    rows = org.build_import_rows(4)
    read_json(org.post_import([row | {"code": codes[index]} for index, row in enumerate(rows)]))
    org.create_requirement(codes[4])
    assert list_values(org.read_standard()["requirements"], "code") == codes


def test_an_import_can_fill_a_chapter_that_it_creates(org):
    chapter = {"id": generate_id(), "code": "2", "title": "Safety"}
    rows = [row | {"chapterId": chapter["id"]} for row in org.build_import_rows(2)]
    assert read_json(org.post_import(rows, chapters=[chapter])) == {
        "createdChapterCount": 1,
        "createdRequirementCount": 2,
        "updatedRequirementCount": 0,
    }


def test_a_second_import_updates_text_and_keeps_order_links_and_applicability(org):
    rows = org.build_import_rows(2)
    read_json(org.post_import(rows))
    org.create_task(requirementIds=[rows[0]["id"]])
    read_json(patch_requirement(org, rows[1], NOT_APPLICABLE))

    counts = read_json(org.post_import([row | {"text": "Revised"} for row in reversed(rows)]))

    assert counts["updatedRequirementCount"] == 2
    assert [
        (item["code"], item["text"], item["status"], item["applicable"])
        for item in org.read_standard()["requirements"]
    ] == [("R0", "Revised", "in_progress", True), ("R1", "Revised", "not_started", False)]


@pytest.mark.parametrize("invalid_fields", [{"text": " "}, {"chapterId": generate_id()}])
def test_an_import_whose_last_row_is_invalid_changes_nothing(org, invalid_fields):
    first_row, last_row = org.build_import_rows(2)
    read_json(org.post_import([first_row]))
    standard = org.read_standard()

    response = org.post_import(
        [first_row | {"text": "Revised"}, last_row | invalid_fields],
        chapters=[{"code": "2", "title": "Safety"}],
    )

    assert response.is_client_error
    assert org.read_standard() == standard


def test_an_import_error_names_its_row(org):
    rows = org.build_import_rows(3)
    rows[2]["code"] = "x" * 65
    assert_invalid_field(org.post_import(rows), "requirements.2.code")


def test_an_import_cannot_repeat_an_id(org):
    assert_error(org.post_import(org.build_import_rows(1) * 2), 409, "id_conflict")


def test_an_import_does_not_restore_a_deleted_requirement(org):
    rows = org.build_import_rows(1)
    read_json(org.post_import(rows))
    read_json(org.owner.delete(f"/requirements/{rows[0]['id']}"))
    assert_error(org.post_import(rows), 409, "id_conflict")


def test_an_import_takes_10000_rows_in_a_body_over_one_mebibyte(org):
    rows = [row | {"text": "x" * 100} for row in org.build_import_rows(10_000)]
    assert read_json(org.post_import(rows))["createdRequirementCount"] == 10_000


def test_an_import_refuses_10001_rows(org):
    assert_invalid_field(org.post_import(org.build_import_rows(10_001)), "requirements")


@pytest.mark.parametrize(
    "reason", [{}, {"notApplicableReason": " "}, {"notApplicableReason": None}]
)
def test_not_applicable_needs_a_reason(org, reason):
    response = patch_requirement(org, org.create_requirement(), {"applicable": False, **reason})
    assert_error(response, 422, "reason_required")


def test_an_edit_of_the_text_keeps_the_reason(org):
    requirement = read_json(patch_requirement(org, org.create_requirement(), NOT_APPLICABLE))
    edited = read_json(patch_requirement(org, requirement, {"text": "Revised"}))
    assert edited == requirement | {"text": "Revised"}


def test_becoming_applicable_clears_the_reason(org):
    requirement = read_json(patch_requirement(org, org.create_requirement(), NOT_APPLICABLE))
    edited = read_json(patch_requirement(org, requirement, {"applicable": True}))
    assert edited["notApplicableReason"] is None


def test_a_moved_requirement_keeps_its_order(org):
    requirement = org.create_requirement()
    body = {"chapterId": org.create_chapter(org.standard)["id"]}
    assert read_json(patch_requirement(org, requirement, body)) == requirement | body


def test_a_requirement_cannot_move_to_another_standard(org):
    body = {"chapterId": org.create_chapter(org.create_standard())["id"]}
    assert_error(patch_requirement(org, org.create_requirement(), body), 404, "not_found")


@pytest.mark.parametrize(
    "path_template",
    ["/requirements/{id}", "/chapters/{chapterId}", "/standards/{standardId}"],
)
def test_a_deletion_unlinks_tasks_and_keeps_their_other_links(org, path_template):
    deleted = org.create_requirement()
    org.chapter = org.create_chapter(org.create_standard())
    kept_ids = [org.create_requirement()["id"] for _ in range(2)]
    task = org.create_task(requirementIds=[kept_ids[0], deleted["id"], kept_ids[1]])
    device = Device(org.owner, org)

    read_json(org.owner.delete(path_template.format(**deleted)))

    records = device.pull()
    assert records["tasks"][task["id"]]["requirementIds"] == kept_ids
    assert set(records["requirements"]) == set(kept_ids)


def test_a_standard_is_created_with_its_requirements(org):
    chapter = {"id": generate_id(), "code": "4", "title": "Context"}
    row = {"chapterId": chapter["id"], "code": "4.1", "text": "List the issues"}
    standard = org.create_standard(chapters=[chapter], requirements=[row])
    [requirement] = org.owner.read(f"/standards/{standard['id']}")["requirements"]
    assert {name: requirement[name] for name in row} == row


def test_a_new_standard_cannot_use_another_standards_chapter(org):
    body = {"template": "custom", "code": "B", "title": "Other", "version": ""}
    response = org.owner.post(
        f"{org.path}/standards", body | {"requirements": org.build_import_rows(1)}
    )
    assert_error(response, 404, "not_found")
