from datetime import UTC, datetime
from functools import partial
from uuid import UUID

import pytest
import time_machine
from sqlalchemy.orm import Session

from tests.support.api import Device, read_json
from tests.support.waiting import run_concurrently
from tickmark.jobs import store_snapshots
from tickmark.organisations.access import lock_organisation
from tickmark.progress.snapshots import list_due_org_ids, store_snapshot


def list_snapshots(org):
    snapshots = Device(org.member, org).records["progressSnapshots"].values()
    return sorted(snapshots, key=lambda snapshot: snapshot["date"])


def list_dates(org):
    return [snapshot["date"] for snapshot in list_snapshots(org)]


def store_if_due(org):
    """Run the job for `org` alone: the database also holds every other test's organisations."""
    with Session(org.engine) as session, session.begin():
        if UUID(org.id) in list_due_org_ids(session):
            store_snapshot(session, UUID(org.id))


def store_at(org, *instants):
    for instant in instants:
        with time_machine.travel(datetime.fromisoformat(instant).replace(tzinfo=UTC)):
            store_if_due(org)


def test_a_snapshot_holds_the_dashboards_figures(org):
    requirement_ids = org.import_requirements(4)
    task = org.create_submitted_task(requirementIds=requirement_ids[:1])
    read_json(org.owner.transition(task, "accepted"))
    body = {"applicable": False, "notApplicableReason": "Outsourced"}
    read_json(org.owner.patch(f"/requirements/{requirement_ids[1]}", body))

    store_if_due(org)

    [snapshot] = list_snapshots(org)
    assert (snapshot["compliantCount"], snapshot["applicableCount"]) == (1, 3)


def test_two_workers_store_one_snapshot(org, engine, caplog):
    run_concurrently([partial(store_snapshots, engine)] * 2)
    assert len(list_snapshots(org)) == 1
    assert "store_snapshot failed" not in caplog.text


def test_a_worker_with_an_outdated_list_stores_nothing(org, engine):
    store_if_due(org)
    org.create_requirement()
    with Session(engine) as session, session.begin():
        store_snapshot(session, UUID(org.id))
    assert [snapshot["applicableCount"] for snapshot in list_snapshots(org)] == [0]


def test_a_locked_organisation_is_left_to_the_next_run(org, engine):
    with Session(engine) as session, session.begin():
        lock_organisation(session, UUID(org.id))
        store_if_due(org)
    assert list_snapshots(org) == []


@pytest.mark.parametrize(
    ("instant", "expected_date"),
    [("2030-01-07T18:29", "2030-01-07"), ("2030-01-07T18:31", "2030-01-08")],
)
def test_the_date_changes_at_the_organisations_midnight(create_org, instant, expected_date):
    org = create_org(timeZone="Asia/Kolkata")
    store_at(org, instant)
    assert list_dates(org) == [expected_date]


def test_a_day_of_25_hours_has_one_snapshot(create_org):
    org = create_org(timeZone="Europe/London")
    store_at(org, "2030-10-26T23:05", "2030-10-27T23:55")
    assert list_dates(org) == ["2030-10-27"]


def test_a_day_of_23_hours_is_not_skipped(create_org):
    org = create_org(timeZone="Europe/London")
    store_at(org, "2030-03-31T00:05", "2030-03-31T23:05")
    assert list_dates(org) == ["2030-03-31", "2030-04-01"]


def test_a_device_keeps_today_and_the_30_days_before(org):
    store_at(org, "2030-01-01", "2030-01-02", "2030-01-03")
    device = Device(org.member, org)

    store_at(org, "2030-02-02")

    dates = {snapshot["date"] for snapshot in device.pull()["progressSnapshots"].values()}
    assert dates & {"2030-01-02", "2030-01-03", "2030-02-02"} == {"2030-01-03", "2030-02-02"}


def test_each_months_first_snapshot_is_kept(org):
    store_at(org, "2030-01-05", "2030-01-06", "2030-02-01", "2030-02-02", "2031-01-07")
    assert list_dates(org) == ["2030-01-05", "2030-02-01", "2031-01-07"]


def test_a_snapshot_reaches_only_its_own_organisation(org, create_org):
    other = create_org()
    store_if_due(other)
    assert list_snapshots(org) == []
