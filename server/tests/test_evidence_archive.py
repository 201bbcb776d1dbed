import hashlib
import re
import zipfile
from urllib.parse import unquote

import pytest

from tests.support.api import PDF, assert_error, read_json
from tests.support.reports import (
    MARKUP,
    Page,
    assert_markup_is_text,
    download_file,
    prove_requirements,
    read_archive,
    rename_user,
)
from tests.support.waiting import wait_until
from tickmark.evidence.storage import CHUNK_BYTES

LARGE_PDF = PDF + bytes(24 * CHUNK_BYTES)


def get_summary_path(org):
    return f"/standards/{org.standard['id']}/evidence-archive"


def list_evidence_paths(archive):
    return [name for name in archive.namelist() if "/" in name]


def read_index(archive):
    return Page(archive.read("index.html").decode())


def list_failed_checksums(archive):
    """Check every line as `sha256sum -c` does, and that no entry lacks one."""
    lines = archive.read("SHA256SUMS").decode().removesuffix("\n").split("\n")
    digest_by_path = {line[66:]: line[:64] for line in lines if line[64:66] == "  "}
    assert {*digest_by_path, "SHA256SUMS"} == set(archive.namelist())
    return [
        path
        for path, digest in digest_by_path.items()
        if hashlib.sha256(archive.read(path)).hexdigest() != digest
    ]


def test_files_are_arranged_by_chapter_and_requirement(org):
    prove_requirements(org, [org.create_requirement()], ["प्रमाण पत्र é.pdf"])
    assert read_archive(org).read("01 - 1 General/1.1/प्रमाण पत्र é.pdf") == PDF


def test_evidence_that_is_not_accepted_is_omitted(org):
    org.create_submitted_task(requirementIds=[org.create_requirement()["id"]])
    assert read_archive(org).namelist() == ["index.html", "SHA256SUMS"]


def test_a_file_is_under_each_requirement_that_it_proves(org):
    prove_requirements(org, [org.create_requirement("1.2"), org.create_requirement("1.10")])
    expected = ["01 - 1 General/1.2/proof.pdf", "01 - 1 General/1.10/proof.pdf"]
    assert list_evidence_paths(read_archive(org)) == expected


def test_equal_file_names_are_numbered(org):
    prove_requirements(org, [org.create_requirement()], ["photo.jpg", "photo.jpg", "PHOTO.JPG"])
    names = [path.split("/")[-1] for path in list_evidence_paths(read_archive(org))]
    assert names == ["photo.jpg", "photo (2).jpg", "PHOTO (3).JPG"]


def test_a_file_of_a_recurring_task_starts_with_its_due_date(org):
    prove_requirements(org, [org.create_requirement()], recurrence="monthly", dueDate="2999-04-16")
    assert list_evidence_paths(read_archive(org)) == ["01 - 1 General/1.1/2999-04-16 proof.pdf"]


def test_requirements_with_equal_codes_have_their_own_directories(org):
    prove_requirements(org, [org.create_requirement("a.1"), org.create_requirement("A.1")])
    directories = [path.split("/")[1] for path in list_evidence_paths(read_archive(org))]
    assert directories == ["a.1", "A.1 (2)"]


def test_a_path_is_bounded(org):
    read_json(org.owner.patch(f"/chapters/{org.chapter['id']}", {"title": "प" * 200}))
    prove_requirements(org, [org.create_requirement("9" * 64)], ["प" * 250 + ".pdf"])
    (path,) = list_evidence_paths(read_archive(org))
    assert len(path) <= 142
    assert path.endswith("प.pdf")


def test_a_chapter_archive_holds_only_that_chapter(org):
    first_requirement = org.create_requirement()
    org.chapter = org.create_chapter(org.standard)
    prove_requirements(org, [first_requirement, org.create_requirement("2.1")])
    archive = read_archive(org, chapterId=org.chapter["id"])
    assert list_evidence_paths(archive) == ["02 - 1 General/2.1/proof.pdf"]


@pytest.mark.parametrize("extension", ["", ".zip"])
def test_a_chapter_of_another_organisation_is_not_found(org, create_org, extension):
    parameters = {"chapterId": create_org().chapter["id"]}
    response = org.owner.get(get_summary_path(org) + extension, params=parameters)
    assert_error(response, 404, "not_found")


def test_the_checksums_verify(org):
    prove_requirements(org, [org.create_requirement()], ["a  b\\c.pdf", "é.pdf"])
    assert list_failed_checksums(read_archive(org)) == []


def test_a_file_that_changed_in_storage_fails_its_checksum(org, list_new_files):
    prove_requirements(org, [org.create_requirement()])
    list_new_files()[0].write_bytes(b"altered")
    assert list_failed_checksums(read_archive(org)) == ["01 - 1 General/1.1/proof.pdf"]


def test_the_index_has_a_files_uploader_reviewer_and_timestamps(org):
    rename_user(org.member, "प्रिया")
    rename_user(org.auditor, "José")
    prove_requirements(org, [org.create_requirement()])
    instant = r"\d+ \w{3} \d{4}, \d\d:\d\d"
    assert re.search(
        f"proof.pdf .* प्रिया {instant} José {instant}", read_index(read_archive(org)).text
    )


def test_the_index_links_to_the_files(org):
    prove_requirements(org, [org.create_requirement()], ["Log #3 at 100%.pdf"])
    archive = read_archive(org)
    links = read_index(archive).list_attributes("href")
    assert [unquote(link.split("#")[0]) for link in links] == list_evidence_paths(archive)


def test_markup_stays_text_in_the_index(org):
    requirement = org.create_requirement(MARKUP)
    prove_requirements(org, [requirement], ["<img src=x>.pdf"], title=MARKUP)
    assert_markup_is_text(read_index(read_archive(org)), 2)


def test_a_file_missing_from_storage_is_named_in_the_index(org, list_new_files):
    prove_requirements(org, [org.create_requirement()])
    list_new_files()[0].unlink()
    archive = read_archive(org)
    assert "proof.pdf Missing from storage" in read_index(archive).text
    assert list_failed_checksums(archive) == []


def test_the_summary_counts_files_and_requirements(org, list_new_files):
    org.create_requirement()
    prove_requirements(org, [org.create_requirement()], ["a.pdf", "b.pdf", "c.pdf"])
    list_new_files()[0].unlink()
    expected = {
        "fileCount": 2,
        "missingFileCount": 1,
        "requirementCount": 2,
        "evidencedRequirementCount": 1,
    }
    assert org.owner.read(get_summary_path(org)).items() >= expected.items()


def test_the_summary_gives_the_size(org):
    prove_requirements(org, [org.create_requirement()], content=PDF + bytes(2 * CHUNK_BYTES))
    size_bytes = len(download_file(org.owner, f"{get_summary_path(org)}.zip").content)
    assert org.owner.read(get_summary_path(org))["sizeBytes"] == pytest.approx(size_bytes, 0.01)


def test_the_archive_is_not_compressed_again(org):
    response = org.owner.get(f"{get_summary_path(org)}.zip", headers={"Accept-Encoding": "gzip"})
    assert "content-encoding" not in response.headers


def test_an_archive_past_the_zip_limits_uses_zip64(org, monkeypatch):
    monkeypatch.setattr(zipfile, "ZIP64_LIMIT", CHUNK_BYTES)
    content = PDF + bytes(CHUNK_BYTES // 2)
    prove_requirements(org, [org.create_requirement()], ["a.pdf", "b.pdf", "c.pdf"], content)
    archive = read_archive(org)
    assert archive.getinfo("index.html").extract_version == zipfile.ZIP64_VERSION
    assert list_failed_checksums(archive) == []


def test_streaming_holds_no_database_connection(org, app, http):
    # Larger than the socket buffers, so the server is still sending when the pool is read.
    requirements = [org.create_requirement(str(number)) for number in range(4)]
    prove_requirements(org, requirements, content=LARGE_PDF)
    with http.stream("GET", f"{get_summary_path(org)}.zip", headers=org.owner.headers) as response:
        chunks = response.iter_raw()
        next(chunks)
        wait_until(lambda: app.state.database.engine.pool.checkedout() == 0)
        assert sum(map(len, chunks)) > 3 * len(LARGE_PDF)
