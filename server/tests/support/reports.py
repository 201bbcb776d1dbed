"""Reads reports, and builds the records that they show."""

from html.parser import HTMLParser
from io import BytesIO
from urllib.parse import unquote
from zipfile import ZipFile

import openpyxl

from tests.support.api import PDF, read_json

MARKUP = '<script>alert(1)</script><img src="x">'


class Page(HTMLParser):
    """An HTML page's visible `text`, with single spaces between elements, and its `tags`."""

    def __init__(self, html):
        super().__init__()
        self.tags = []
        self._words = []
        self.feed(html)
        self.text = " ".join(self._words)

    def handle_starttag(self, tag, attrs):
        self.tags.append((tag, dict(attrs)))

    def handle_data(self, data):
        if self.lasttag != "style":
            self._words += data.split()

    def list_attributes(self, name):
        return [attributes[name] for _, attributes in self.tags if name in attributes]


def assert_markup_is_text(page, occurrence_count):
    assert page.text.count(MARKUP) == occurrence_count
    assert not {"script", "img", "link"} & {tag for tag, _ in page.tags}


def download_file(client, path, **parameters):
    response = client.get(path, params=parameters)
    assert response.is_success, response.text
    return response


def get_file_name(response):
    return unquote(response.headers["content-disposition"].split("utf-8''")[1])


def download_gap_report(org):
    return download_file(org.owner, f"/standards/{org.standard['id']}/gap-report.xlsx").content


def read_gap_report(org):
    return openpyxl.load_workbook(BytesIO(download_gap_report(org)))


def read_archive(org, **parameters):
    path = f"/standards/{org.standard['id']}/evidence-archive.zip"
    return ZipFile(BytesIO(download_file(org.owner, path, **parameters).content))


def rename_user(user, display_name):
    read_json(user.patch("/me", {"displayName": display_name}))


def mark_not_applicable(org, requirement, reason="Outsourced"):
    body = {"applicable": False, "notApplicableReason": reason}
    read_json(org.owner.patch(f"/requirements/{requirement['id']}", body))


def accept_task(org, task, file_names=("proof.pdf",), content=PDF, **submission_fields):
    """The member uploads and submits, and the auditor accepts."""
    for file_name in file_names:
        read_json(org.member.upload(task, content, fileName=file_name))
    read_json(org.member.transition(task, "in_progress"))
    submitted_task = read_json(org.member.transition(task, "submitted", **submission_fields))
    read_json(org.auditor.transition(submitted_task, "accepted"))


def prove_requirements(org, requirements, file_names=("proof.pdf",), content=PDF, **fields):
    task = org.create_task(requirementIds=[item["id"] for item in requirements], **fields)
    accept_task(org, task, file_names, content)
    return task
