import pytest

from tests.support.api import Device, assert_error, read_json
from tickmark.maintenance import renew_sync_epochs, verify_evidence


@pytest.fixture(autouse=True)
def _set_environment(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("STORAGE_DIRECTORY", str(settings.storage_directory))


@pytest.fixture
def evidence(org, list_new_files):
    record = read_json(org.member.upload(org.create_task()))
    [path] = list_new_files()
    return record | {"path": path}


def find_report_line(capsys, evidence):
    lines = capsys.readouterr().out.splitlines()
    return next((line for line in lines if evidence["id"] in line), None)


def test_renewed_epochs_invalidate_the_cursors_of_every_organisation(create_org, engine):
    devices = [Device(org.owner, org) for org in (create_org(), create_org())]
    renew_sync_epochs(engine)
    for device in devices:
        response = device.client.get(device.path, params={"cursor": device.cursor})
        assert_error(response, 409, "resync_required")


def test_an_intact_file_is_not_reported(evidence, engine, capsys):
    verify_evidence(engine)
    assert find_report_line(capsys, evidence) is None


def test_a_changed_file_fails_verification(evidence, engine, capsys):
    evidence["path"].write_bytes(b"%PDF-1.7 altered")
    assert verify_evidence(engine) == 1
    assert f"not {evidence['sha256']}" in find_report_line(capsys, evidence)


def test_a_missing_file_fails_verification(evidence, engine, capsys):
    evidence["path"].unlink()
    assert verify_evidence(engine) == 1
    assert "No such file" in find_report_line(capsys, evidence)
