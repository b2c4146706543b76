"""The production gateway against aiosmtpd."""

import asyncio
import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy

import aiosmtplib
import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError

from dawam.gateways.mail import MailMessage, SmtpMailGateway, SmtpSettings
from dev.processes import find_free_port

RECIPIENT = "teacher@school.example"


class Mailbox:
    def __init__(self):
        self.envelopes = []
        self.port = find_free_port()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"

    def parse_message(self):
        [envelope] = self.envelopes
        return message_from_bytes(envelope.content, policy=policy.default)


@contextmanager
def run_smtp_server(**options):
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port, **options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


def send_mail(mailbox, subject="دعوة", tls_context=None, **relay_fields):
    defaults = {"security": "none", "sender_address": "dawam@school.example"}
    relay = SmtpSettings(host="127.0.0.1", port=mailbox.port, **defaults | relay_fields)
    message = MailMessage(recipient=RECIPIENT, subject=subject, text="رمزك", html="<p>رمزك</p>")
    asyncio.run(SmtpMailGateway(tls_context).send(relay, message))


@pytest.fixture(scope="module")
def tls_contexts():
    """A server's context, and a client's that trusts it."""
    authority = trustme.CA()
    server_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(server_context)
    client_context = ssl.create_default_context()
    authority.configure_trust(client_context)
    return server_context, client_context


def test_arabic_message_arrives_with_both_parts():
    with run_smtp_server() as mailbox:
        send_mail(mailbox)

    message = mailbox.parse_message()
    assert (message["From"], message["Subject"]) == ("دوام <dawam@school.example>", "دعوة")
    assert [part.get_content().strip() for part in message.iter_parts()] == ["رمزك", "<p>رمزك</p>"]


@pytest.mark.parametrize("field", ["subject", "sender_name"])
@pytest.mark.parametrize(
    "text",
    [
        "School\r\nBcc: other@school.example",
        "School\u2028Bcc: other@school.example",
        "=?utf-8?q?School=0D=0ABcc:_other@school.example?=",
    ],
)
def test_line_break_in_a_header_adds_no_header(field, text):
    with run_smtp_server() as mailbox:
        send_mail(mailbox, **{field: text})

    assert "Bcc" not in mailbox.parse_message()
    assert mailbox.envelopes[0].rcpt_tos == [RECIPIENT]


@pytest.mark.parametrize("suffix", ["\r\nBcc: other@school.example", ", other@school.example"])
def test_recipient_must_be_one_address(suffix):
    with pytest.raises(ValidationError):
        MailMessage(recipient=RECIPIENT + suffix, subject="", text="", html="")


@pytest.mark.filterwarnings("ignore:Session.login_data")
def test_starttls_relay_receives_the_login(tls_contexts):
    server_context, client_context = tls_contexts
    logins = []

    def accept_login(_server, _session, _envelope, _mechanism, login):
        logins.append(tuple(login))
        return AuthResult(success=True)

    with run_smtp_server(tls_context=server_context, authenticator=accept_login) as mailbox:
        send_mail(
            mailbox, tls_context=client_context, security="starttls", username="u", password="p"
        )

    assert (logins, len(mailbox.envelopes)) == ([(b"u", b"p")], 1)


def test_implicit_tls_relay_receives_the_message(tls_contexts):
    server_context, client_context = tls_contexts

    with run_smtp_server(ssl_context=server_context) as mailbox:
        send_mail(mailbox, tls_context=client_context, security="tls")

    assert len(mailbox.envelopes) == 1


def test_relay_that_offers_no_starttls_gets_nothing():
    with run_smtp_server() as mailbox, pytest.raises(aiosmtplib.SMTPException):
        send_mail(mailbox, security="starttls")

    assert mailbox.envelopes == []


def test_untrusted_certificate_is_refused(tls_contexts):
    with (
        run_smtp_server(tls_context=tls_contexts[0]) as mailbox,
        pytest.raises(aiosmtplib.SMTPConnectError, match="CERTIFICATE_VERIFY_FAILED"),
    ):
        send_mail(mailbox, security="starttls")
