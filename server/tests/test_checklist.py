from uuid import UUID

from tests.support.api import assert_error, read_json
from tests.support.audit import AuditFixture
from tickmark.audits.checklist import derive_result_id


def test_the_result_id_is_the_one_that_the_app_derives():
    audit_id = UUID("5c7e797b-b6f7-47b1-86e6-3f2b39539cbd")
    requirement_id = UUID("c7d10174-4e52-4581-8f55-876d2531e8d0")
    assert str(derive_result_id(audit_id, requirement_id)) == "9baf780f-f8a5-0230-09b3-b8461c62746d"


def test_a_result_and_a_note_from_two_people_share_one_record(org, audit):
    read_json(audit.put_result(result="gap"))

    read_json(audit.put_result(user=org.auditor, note="Log stops in March"))

    [result] = audit.read()["checklistResults"]
    assert (result["result"], result["note"]) == ("gap", "Log stops in March")


def test_an_overwritten_result_is_logged_as_a_conflict(org, audit):
    read_json(audit.put_result(result="gap", baseValues={"result": None}))

    read_json(audit.put_result(result="conforming", baseValues={"result": None}))

    [conflict] = org.list_activity("conflict")
    assert conflict.changes == [{"field": "result", "old_value": "gap", "new_value": "conforming"}]


def test_a_cleared_result_can_be_set_again(audit):
    outcomes = ["gap", None, "conforming"]
    assert [read_json(audit.put_result(result=value))["result"] for value in outcomes] == outcomes


def test_a_requirement_outside_the_scope_is_refused(org):
    audit = AuditFixture(org, standardIds=[org.create_standard()["id"]])
    assert_error(audit.put_result(result="gap"), 409, "out_of_scope")


def test_results_do_not_change_the_requirements_status(org, audit):
    read_json(audit.put_result(org.create_requirement(), result="gap"))
    read_json(audit.put_result(org.create_requirement(), result="conforming"))

    assert {item["status"] for item in org.read_standard()["requirements"]} == {"not_started"}
