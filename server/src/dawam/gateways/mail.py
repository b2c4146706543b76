import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from enum import StrEnum, auto
from typing import Annotated, Protocol

import aiosmtplib
from pydantic import AfterValidator, BaseModel, EmailStr, Field

SMTP_TIMEOUT_SECONDS = 15


def sanitize_header(text: str) -> str:
    # A line break would end the header. The email package decodes "=?...?=", which can hide one.
    return " ".join(text.split()).replace("=?", "= ?")


HeaderText = Annotated[str, AfterValidator(sanitize_header)]


class SmtpSecurity(StrEnum):
    STARTTLS = auto()
    TLS = auto()
    NONE = auto()


class SmtpSettings(BaseModel):
    host: str = Field(min_length=1)
    port: int = Field(default=587, ge=1, le=65535)
    security: SmtpSecurity = SmtpSecurity.STARTTLS
    username: str | None = None
    password: str | None = Field(default=None, repr=False)
    sender_address: EmailStr
    sender_name: HeaderText = "دوام"


class MailMessage(BaseModel):
    recipient: EmailStr
    subject: HeaderText
    text: str
    html: str


class MailGateway(Protocol):
    async def send(self, relay: SmtpSettings, message: MailMessage) -> None: ...


def build_email(relay: SmtpSettings, message: MailMessage) -> EmailMessage:
    username, _, domain = relay.sender_address.rpartition("@")
    email = EmailMessage()
    email["From"] = Address(relay.sender_name, username, domain)
    email["To"] = message.recipient
    email["Subject"] = message.subject
    email["Date"] = formatdate(usegmt=True)
    email["Message-ID"] = make_msgid(domain=domain)
    email["Auto-Submitted"] = "auto-generated"
    email.set_content(message.text)
    email.add_alternative(message.html, subtype="html")
    return email


class SmtpMailGateway:
    def __init__(self, tls_context: ssl.SSLContext | None = None) -> None:
        """Without `tls_context`, a relay's certificate is verified against the system's store."""
        self.tls_context = tls_context

    async def send(self, relay: SmtpSettings, message: MailMessage) -> None:
        await aiosmtplib.send(
            build_email(relay, message),
            sender=relay.sender_address,
            recipients=[message.recipient],
            hostname=relay.host,
            port=relay.port,
            username=relay.username,
            password=relay.password,
            use_tls=relay.security is SmtpSecurity.TLS,
            start_tls=relay.security is SmtpSecurity.STARTTLS,
            tls_context=self.tls_context,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
