from datetime import timedelta
from functools import partial

import pytest
import time_machine

from tests.support.api import assert_error, generate_email, read_json
from tests.support.database import count_rows
from tests.support.waiting import run_concurrently, wait_until
from tickmark.accounts.models import EmailCode
from tickmark.jobs import purge_expired_rows
from tickmark.mail.models import OutboxMessage
from tickmark.mail.service import deliver_due_mail


@pytest.fixture
def undelivered_address(anonymous, smtp, engine):
    """An address whose code could not be delivered at the first attempt."""
    email = generate_email()
    has_failed = (OutboxMessage.recipient == email, OutboxMessage.attempt_count > 0)
    smtp.is_available = False
    try:
        read_json(anonymous.post("/auth/code", {"email": email}))
        wait_until(lambda: count_rows(engine, *has_failed))
    finally:
        smtp.is_available = True
    return email


def test_concurrent_retries_deliver_a_message_once(undelivered_address, smtp, engine, settings):
    with time_machine.travel(timedelta(minutes=1)):
        run_concurrently([partial(deliver_due_mail, engine, settings)] * 4)
    wait_until(lambda: not count_rows(engine, OutboxMessage.recipient == undelivered_address))
    assert smtp.get_mailbox(undelivered_address).qsize() == 1


def test_an_expired_code_is_not_delivered(undelivered_address, smtp, engine, settings):
    with time_machine.travel(timedelta(minutes=11)):
        deliver_due_mail(engine, settings)
        assert smtp.get_mailbox(undelivered_address).empty()


def test_expired_rows_are_purged(undelivered_address, engine):
    with time_machine.travel(timedelta(minutes=11)):
        purge_expired_rows(engine)
    assert count_rows(engine, EmailCode.email == undelivered_address) == 0
    assert count_rows(engine, OutboxMessage.recipient == undelivered_address) == 0


def test_a_refused_request_sends_no_mail(org, smtp, engine):
    assert_error(org.post_invite(org.member.email), 409, "already_member")
    assert count_rows(engine, OutboxMessage.recipient == org.member.email) == 0
    assert smtp.get_mailbox(org.member.email).empty()


@pytest.mark.parametrize("name", ["<b>x</b> =1+1", "प्रयोगशाला é"])
def test_an_organisation_name_stays_text_in_an_invite(create_org, smtp, name):
    message = smtp.wait_for_message(create_org(name=name).create_invite()["invitedEmail"])
    assert message.get_content_type() == "text/plain"
    assert name in message["Subject"]
    assert name in message.get_content()


@pytest.mark.parametrize(
    "name", ["Lab\r\nBcc: other@example.com", "=?utf-8?q?Lab=0D=0ABcc:_other@example.com?="]
)
def test_an_organisation_name_cannot_add_a_mail_header(create_org, smtp, name):
    message = smtp.wait_for_message(create_org(name=name).create_invite()["invitedEmail"])
    assert message["Bcc"] is None
    assert "Bcc" in message["Subject"]
