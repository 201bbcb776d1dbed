"""A well-formed request for each route that needs no membership."""

from tests.support.api import PASSWORD, generate_email
from tests.support.routes import RouteCase


def build_case(name, body=None, **options):
    """No role decides these routes, and most name no record."""
    return RouteCase(name, set(), body, **{"create_record": lambda _org: {}} | options)


def add_new_email(**fields):
    return lambda _org, _record: {"email": generate_email(), **fields}


PUBLIC_CASES = [
    build_case("GET /health"),
    build_case("POST /auth/signup", add_new_email(password=PASSWORD, displayName="Ravi")),
    build_case("POST /auth/login", add_new_email(password=PASSWORD)),
    build_case("POST /auth/code", add_new_email()),
    build_case("POST /auth/verify", add_new_email(code="000000")),
    build_case("POST /auth/password-reset", add_new_email(code="000000", password=PASSWORD)),
]
# Any signed-in user may send these.
SIGNED_IN_CASES = [
    build_case("POST /auth/logout"),
    build_case("POST /auth/password-change", {"newPassword": PASSWORD}),
    build_case("GET /me"),
    build_case("PATCH /me", {"displayName": "Ravi"}),
    build_case("DELETE /me"),
    build_case("GET /me/assignments"),
    build_case("GET /orgs"),
    build_case("POST /orgs", {"name": "Town Lab", "sector": "lab"}),
    build_case("GET /invites"),
    build_case(
        "POST /imports/preview",
        multipart_options={"files": {"file": b"Code,Requirement\n1.1,Keep records\n"}},
    ),
]
# Only the invited address may send these.
INVITEE_CASES = [
    build_case("POST /invites/{id}/accept", create_record=None),
    build_case("POST /invites/{id}/decline", create_record=None),
]
# Its response never ends, so test_event_stream.py checks who may open it.
STREAM_CASE = build_case("GET /orgs/{id}/events", create_record=None)
