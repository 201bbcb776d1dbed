"""Requests an import preview and summarises it."""

from tests.support.api import read_json


def post_preview(client, content, **choices):
    return client.post("/imports/preview", files={"file": content}, data=choices)


def read_preview(client, content, **choices):
    return read_json(post_preview(client, content, **choices))


def list_rows(preview):
    return [(row["code"], row["text"], row["chapter"]) for row in preview["rows"]]


def list_errors(preview):
    return [(error["rowNumber"], error["type"]) for error in preview["rowErrors"]]
