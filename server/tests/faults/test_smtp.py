import ssl
import subprocess
from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import update
from sqlalchemy.orm import Session

from tests.support.database import count_rows
from tests.support.proxy import TcpProxy
from tests.support.server import serve_in_thread
from tests.support.smtp import SmtpReceiver
from tests.support.waiting import wait_until
from tickmark import jobs
from tickmark.clock import get_now
from tickmark.mail.models import OutboxMessage
from tickmark.mail.service import deliver_due_mail, queue_mail

RECIPIENT = "asha@example.com"
USERNAME = "tickmark"
PASSWORD = "relay passphrase"
ENCRYPTED_MODES = ["starttls", "tls"]


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=receiver"
        " -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
def send_message(isolated_settings, isolated_engine, certificate_directory, monkeypatch):
    """Return a function that makes one delivery attempt and returns the receiver."""
    certificate_path = certificate_directory / "certificate.pem"
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_directory / "key.pem")

    def attempt_delivery(security, receiver_security=None, password=PASSWORD):
        expires_at = get_now() + timedelta(days=1)
        with Session(isolated_engine) as session, session.begin():
            queue_mail(session, recipient=RECIPIENT, subject="Hi", body="", expires_at=expires_at)
        receiver = SmtpReceiver(receiver_security or security, context, (USERNAME, PASSWORD))
        overrides = {
            "smtp_port": receiver.server_address[1],
            "smtp_security": security,
            "smtp_username": USERNAME,
            "smtp_password": SecretStr(password),
        }
        with serve_in_thread(receiver):
            deliver_due_mail(isolated_engine, isolated_settings.model_copy(update=overrides))
        return receiver

    return attempt_delivery


def count_failed_messages(engine):
    return count_rows(engine, OutboxMessage.attempt_count > 0)


@pytest.mark.parametrize("security", ENCRYPTED_MODES)
def test_mail_is_sent_encrypted_and_authenticated(send_message, security):
    receiver = send_message(security)
    assert receiver.logins == [{"credentials": (USERNAME, PASSWORD), "is_encrypted": True}]
    assert receiver.get_mailbox(RECIPIENT).qsize() == 1


@pytest.mark.parametrize("security", ENCRYPTED_MODES)
def test_an_untrusted_certificate_gets_no_password(send_message, monkeypatch, caplog, security):
    monkeypatch.delenv("SSL_CERT_FILE")
    assert send_message(security).logins == []
    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text


def test_a_server_without_starttls_gets_no_password(send_message, isolated_engine):
    assert send_message("starttls", receiver_security="none").logins == []
    assert count_failed_messages(isolated_engine) == 1


@pytest.mark.parametrize("password", ["wrong passphrase", "pässphrase not in ASCII"])
def test_a_failed_login_keeps_the_message_and_logs_no_password(
    send_message, isolated_engine, caplog, password
):
    send_message("starttls", password=password)
    assert count_failed_messages(isolated_engine) == 1
    assert "ssphrase" not in caplog.text


def test_an_invite_made_during_an_outage_is_sent_by_a_later_process(
    start_api, smtp, isolated_engine, run_jobs, monkeypatch
):
    with serve_in_thread(TcpProxy(smtp.server_address)) as proxy, proxy.interrupt_connections():
        api = start_api(smtp_port=proxy.port)
        invite = api.create_org().create_invite()
        wait_until(lambda: count_failed_messages(isolated_engine))
        api.kill()
    with isolated_engine.begin() as connection:
        connection.execute(update(OutboxMessage).values(next_attempt_at=get_now()))
    monkeypatch.setattr(jobs, "MAIL_RETRY_INTERVAL_SECONDS", 0.1)

    with run_jobs():
        assert "City Lab" in smtp.wait_for_message(invite["invitedEmail"])["Subject"]
