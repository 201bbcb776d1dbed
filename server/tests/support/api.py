"""API clients and assertions."""

import json
from collections import defaultdict
from uuid import uuid4

PASSWORD = "correct horse battery"
PDF = b"%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n"


def generate_id():
    return str(uuid4())


def generate_email():
    return f"user-{uuid4().hex}@example.com"


def read_json(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def get_outcome(response):
    """Return the error code, or None after a success."""
    return None if response.is_success else response.json()["code"]


def assert_error(response, status_code, code):
    assert (response.status_code, get_outcome(response)) == (status_code, code), response.text


def assert_invalid_field(response, field_name):
    assert_error(response, 422, "validation_failed")
    assert list(response.json()["fields"]) == [field_name]


class Client:
    """Sends requests as one signed-in user, or anonymously."""

    def __init__(self, http, signed_in=None):
        self.http = http
        self.headers = {}
        if signed_in:
            self.id = signed_in["user"]["id"]
            self.email = signed_in["user"]["email"]
            self.headers["Authorization"] = f"Bearer {signed_in['token']}"

    def send(self, method, path, body=None, *, headers=None, **options):
        headers = self.headers | (headers or {})
        if body is not None:
            # json.dumps escapes lone surrogates, which the HTTP client cannot encode.
            options["content"] = body if isinstance(body, bytes) else json.dumps(body)
            headers["Content-Type"] = "application/json"
        return self.http.request(method, path, headers=headers, **options)

    def get(self, path, **options):
        return self.send("GET", path, **options)

    def post(self, path, body=None, **options):
        return self.send("POST", path, body, **options)

    def patch(self, path, body, **options):
        return self.send("PATCH", path, body, **options)

    def delete(self, path, **options):
        return self.send("DELETE", path, **options)

    def read(self, path, **parameters):
        return read_json(self.get(path, params=parameters))

    def upload(self, task, content=PDF, *, headers=None, **fields):
        return self.post(
            f"/tasks/{task['id']}/evidence",
            files={"file": ("upload.pdf", content, "application/pdf")},
            data={"fileName": "proof.pdf", **fields},
            headers=headers,
        )

    def transition(self, task, to_status, **fields):
        body = {"toStatus": to_status, "submissionEventId": task["submissionEventId"], **fields}
        return self.post(f"/tasks/{task['id']}/transition", body)


class Device:
    """A copy of one organisation, kept through /changes."""

    def __init__(self, client, org):
        self.client = client
        self.path = f"{org.path}/changes"
        self.cursor = ""
        self.records = defaultdict(dict)
        self.pull()

    def pull_page(self):
        page = self.client.read(self.path, cursor=self.cursor)
        for name, records in page["records"].items():
            self.records[name].update({record["id"]: record for record in records})
            for record_id in page["deletedIds"][name]:
                self.records[name].pop(record_id, None)
        self.cursor = page["cursor"]
        return page

    def pull(self):
        while self.pull_page()["hasMore"]:
            pass
        return self.records
