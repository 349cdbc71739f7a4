"""The production mailer against an SMTP server on the loopback interface."""

import pytest

from milkslate.config import SmtpConfig
from milkslate.mail import SmtpMailer
from support.http_client import LOOPBACK_HOST
from tests.helpers.api_client import EMAIL, extract_code, get_error, open_app
from tests.helpers.smtp_server import SmtpFault, run_smtp_server

SENDER = "Milkslate <no-reply@example.com>"


@pytest.fixture
def smtp_server(certificate, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate.path))
    with run_smtp_server(certificate) as server:
        yield server


@pytest.fixture
def timeout_seconds():
    return SmtpConfig.timeout_seconds


@pytest.fixture
def client(config, connection, smtp_server, timeout_seconds):
    smtp_config = SmtpConfig(
        host=LOOPBACK_HOST,
        port=smtp_server.port,
        username="milkslate",
        password="smtp-password",
        sender=SENDER,
        timeout_seconds=timeout_seconds,
    )
    with open_app(config, SmtpMailer(smtp_config)) as app:
        yield app.test_client()


def get_last_code(smtp_server):
    return extract_code(smtp_server.messages[-1].get_content())


def test_delivered_code_signs_in(client, smtp_server):
    client.post_code()

    assert client.post_verify(get_last_code(smtp_server)).status_code == 200


def test_message_names_the_sender_and_recipient(client, smtp_server):
    client.post_code()

    [message] = smtp_server.messages
    assert (message["From"], message["To"]) == (SENDER, EMAIL)


def test_mailer_authenticates(client, smtp_server):
    client.post_code()

    assert smtp_server.logins == [("milkslate", "smtp-password")]


def test_untrusted_certificate_receives_no_credentials(client, smtp_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert get_error(client.post_code()) == (503, "mail_unavailable")
    assert smtp_server.logins == []


def test_server_without_starttls_receives_no_credentials(client, smtp_server):
    smtp_server.fault = SmtpFault.NO_STARTTLS

    assert get_error(client.post_code()) == (503, "mail_unavailable")
    assert smtp_server.logins == []


@pytest.mark.parametrize("timeout_seconds", [0.1])
def test_stalled_server_times_out_without_consuming_the_quota(client, smtp_server):
    smtp_server.fault = SmtpFault.NO_GREETING

    errors = [get_error(client.post_code()) for _ in range(2)]

    assert errors == [(503, "mail_unavailable")] * 2


def test_rejected_messages_do_not_consume_the_quota(client, smtp_server):
    smtp_server.fault = SmtpFault.REJECTED_MESSAGE
    for _ in range(5):
        assert get_error(client.post_code()) == (503, "mail_unavailable")
    smtp_server.fault = None

    assert client.post_code().status_code == 204


def test_failed_resend_keeps_the_previous_code_valid(client, smtp_server, clock):
    client.post_code()
    delivered_code = get_last_code(smtp_server)
    clock.shift(60)
    smtp_server.fault = SmtpFault.REJECTED_MESSAGE

    client.post_code()

    assert client.post_verify(delivered_code).status_code == 200


def test_rejection_that_quotes_the_code_is_logged_without_it(client, smtp_server, caplog):
    smtp_server.fault = SmtpFault.REJECTED_MESSAGE

    client.post_code()

    assert "SMTPDataError" in caplog.text
    assert get_last_code(smtp_server) not in caplog.text
