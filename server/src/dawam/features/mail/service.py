"""Queues mail. A message may hold a one-time code, so it is stored encrypted until it is sent."""

from uuid import UUID

from pydantic import BaseModel, SecretStr
from sqlalchemy import Select, func, select
from sqlmodel import Session
from sqlmodel.ext.asyncio.session import AsyncSession

from dawam.core.security import create_cipher
from dawam.features.mail.models import SmtpRelay
from dawam.features.outbox.signal import schedule_worker_signal
from dawam.gateways.mail import MailMessage, SmtpSettings


def encrypt_model(encryption_key: SecretStr, model: BaseModel) -> str:
    cipher = create_cipher(encryption_key.get_secret_value())
    return cipher.encrypt(model.model_dump_json().encode()).decode()


def build_enqueue_statement(
    encryption_key: SecretStr, school_id: UUID, message: MailMessage
) -> Select[tuple[bool]]:
    return select(func.app.enqueue_mail(school_id, encrypt_model(encryption_key, message)))


async def enqueue_mail(
    session: AsyncSession, encryption_key: SecretStr, school_id: UUID, message: MailMessage
) -> bool:
    """Queue `message`, with or without a signed-in user. Return False if there is no relay."""
    schedule_worker_signal()
    return bool(await session.scalar(build_enqueue_statement(encryption_key, school_id, message)))


def enqueue_mail_as_owner(
    session: Session, encryption_key: SecretStr, school_id: UUID, message: MailMessage
) -> bool:
    """Like `enqueue_mail`, for the operator CLI. The worker's next sweep sends the message."""
    return bool(session.scalar(build_enqueue_statement(encryption_key, school_id, message)))


def save_smtp_relay(
    session: Session, encryption_key: SecretStr, school_id: UUID, relay: SmtpSettings
) -> None:
    """Set or replace the school's relay. `session` is the schema owner's."""
    encrypted_settings = encrypt_model(encryption_key, relay)
    session.merge(SmtpRelay(school_id=school_id, encrypted_settings=encrypted_settings))
    session.flush()
