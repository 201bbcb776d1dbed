from collections import Counter
from functools import partial
from itertools import cycle

import pytest

from tests.faults.deployment import create_deployment
from tests.support.api import Client, generate_email, get_outcome, read_json
from tests.support.database import count_rows
from tests.support.retries import send_until_answered
from tests.support.streams import open_stream
from tests.support.waiting import run_concurrently, wait_until
from tickmark.accounts.codes import SENT_CODE_LIMIT
from tickmark.evidence.service import MAX_EVIDENCE_COUNT
from tickmark.mail.models import OutboxMessage


@pytest.fixture(scope="module")
def deployment(settings, tmp_path_factory):
    """Shared, because no test here causes a fault."""
    with create_deployment(settings, tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def apis(deployment):
    processes = [deployment.start_api(), deployment.start_api()]
    for api in processes:
        read_json(api.http.get("/health"))
    return processes


def count_outcomes(calls):
    """On a busy machine a lock wait can time out, so a 503 is retried."""
    responses = run_concurrently([partial(send_until_answered, call) for call in calls])
    return Counter(map(get_outcome, responses))


def test_a_write_on_one_reaches_a_stream_on_the_other(apis):
    org = apis[0].create_org()
    with open_stream(apis[1].connect_user(org.member), org) as events:
        org.create_standard()
        assert next(events) == "changed"
        org.remove_member(org.member)
        assert "ping" not in events


def test_a_rate_limit_counts_the_requests_of_both(apis):
    body = {"email": generate_email()}
    calls = [partial(Client(api.http).post, "/auth/code", body) for api in apis]
    max_count = SENT_CODE_LIMIT.max_count
    assert count_outcomes(calls * max_count) == {None: max_count, "rate_limited": max_count}


def test_a_rule_holds_across_both(apis):
    org = apis[0].create_org()
    task = org.create_task()
    calls = [partial(api.connect_user(org.member).upload, task) for api in apis] * 15
    assert count_outcomes(calls) == {
        None: MAX_EVIDENCE_COUNT,
        "evidence_limit_reached": len(calls) - MAX_EVIDENCE_COUNT,
    }


def test_their_jobs_deliver_each_message_once(apis, smtp, isolated_engine):
    orgs = [api.create_org() for api in apis]
    addresses = [generate_email() for _ in range(20)]
    calls = [
        partial(org.owner.post, f"{org.path}/invites", {"email": address, "role": "member"})
        for org, address in zip(cycle(orgs), addresses)
    ]
    assert count_outcomes(calls) == {None: len(addresses)}

    wait_until(lambda: not count_rows(isolated_engine, OutboxMessage.id.is_not(None)))

    assert {smtp.get_mailbox(address).qsize() for address in addresses} == {1}
