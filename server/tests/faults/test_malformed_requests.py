"""Seeded malformed input in each part of a request that the OpenAPI document describes."""

import json
from random import Random
from urllib.parse import quote

import pytest

from tests.support.account_routes import INVITEE_CASES, PUBLIC_CASES, SIGNED_IN_CASES, STREAM_CASE
from tests.support.api import generate_id
from tests.support.routes import ROUTE_CASES, get_case_name
from tickmark.routing import DEFAULT_MAX_BODY_BYTES, MAX_BODY_BYTES_KEY

# Values tried per field or parameter. A larger number searches further, and takes longer.
SAMPLE_SIZE = 2
CASES = [*ROUTE_CASES, *PUBLIC_CASES, *SIGNED_IN_CASES, *INVITEE_CASES, STREAM_CASE]

TEXTS = [
    "",
    "a\0b",
    "a\ud800b",
    "²٣\u202e'%\\",
    "../" * 100,
    "9" * 5000,
    "-1",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2999-12-31",
    "00000000-0000-0000-0000-000000000000",
]
NUMBERS = [-1, 2**31, 10**30, 1e308, float("inf"), float("nan")]
JSON_VALUES = [
    *TEXTS,
    *NUMBERS,
    None,
    True,
    [None],
    {"\0": "\0"},
    json.loads("[" * 300 + "]" * 300),
]
RAW_BODIES = [b"", b"{", b"null", b"\xff\xfe{", b"[" * 100_000, b"9" * 5000, b'{"\\ud800": 1}']
CONTENT_TYPES = [
    "application/json",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=x; charset=unknown",
    "text/plain",
]


def encode_text(text):
    return text.encode(errors="surrogatepass")


def list_field_paths(schema, components):
    """List every field and first array item, at any depth, as a tuple of keys."""
    if "$ref" in schema:
        return list_field_paths(components[schema["$ref"].rpartition("/")[2]], components)
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    return [
        *(
            path
            for option in schema.get("anyOf", [])
            for path in list_field_paths(option, components)
        ),
        *(
            (key, *path)
            for key, child in children.items()
            for path in [(), *list_field_paths(child, components)]
        ),
    ]


def replace_value(container, path, value):
    if not path:
        return value
    key, *remainder = path
    if key == 0:
        return [replace_value(container[0] if container else None, remainder, value)]
    fields = container or {}
    return fields | {key: replace_value(fields.get(key), remainder, value)}


def replace_parameter(request, template, parameter, text):
    name, encoded_text = parameter["name"], quote(encode_text(text), safe="")
    if parameter["in"] == "header":
        # An HTTP client refuses to send NUL in a header.
        return {"headers": {name: encode_text(text.replace("\0", ""))}}
    if parameter["in"] == "query":
        return {"path": f"{request['path']}?{name}={encoded_text}"}
    segments = request["path"].split("/")
    segments[template.split("/").index(f"{{{name}}}")] = encoded_text
    return {"path": "/".join(segments)}


def generate_body_overrides(request, operation, components, random):
    [(media_type, content)] = operation["requestBody"]["content"].items()
    for path in list_field_paths(content["schema"], components):
        if media_type == "application/json":
            for value in random.sample(JSON_VALUES, SAMPLE_SIZE):
                yield {"body": replace_value(request["body"], path, value)}
        else:
            for text in random.sample(TEXTS, SAMPLE_SIZE):
                yield {"data": request.get("data", {}) | {path[0]: encode_text(text)}}

    oversize_body = bytes(operation.get(MAX_BODY_BYTES_KEY, DEFAULT_MAX_BODY_BYTES) + 1)
    for raw_body in [*RAW_BODIES, oversize_body]:
        headers = {"Content-Type": random.choice([media_type, random.choice(CONTENT_TYPES)])}
        yield {"body": None, "files": None, "data": None, "content": raw_body, "headers": headers}


def generate_overrides(case, request, document):
    """Yield keyword arguments of Client.send that each make one part of `request` malformed."""
    method, template = case.name.split()
    operation, random = document["paths"][template][method.lower()], Random(case.name)
    yield {"headers": {"Authorization": b"Bearer \xff." + generate_id().encode()}}
    if "requestBody" in operation:
        schemas = document["components"]["schemas"]
        yield from generate_body_overrides(request, operation, schemas, random)
    for parameter in operation.get("parameters", []):
        for text in random.sample(TEXTS, SAMPLE_SIZE):
            yield replace_parameter(request, template, parameter, text)


@pytest.mark.parametrize("case", CASES, ids=get_case_name)
def test_malformed_input_is_never_a_server_error(app, org, case):
    request = case.build_request(org)
    for overrides in generate_overrides(case, request, app.openapi()):
        response = org.owner.send(**request | overrides)
        assert response.status_code < 500, ascii(overrides)[:500]
