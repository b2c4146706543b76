from uuid import UUID

from pydantic import SecretStr
from sqlmodel import Session

from dawam.core.security import create_cipher
from dawam.features.mail.models import SmtpRelay
from dawam.gateways.mail import SmtpSettings


def save_smtp_relay(
    session: Session, encryption_key: SecretStr, school_id: UUID, relay: SmtpSettings
) -> None:
    """Set or replace the school's relay. `session` is the schema owner's."""
    cipher = create_cipher(encryption_key.get_secret_value())
    encrypted_settings = cipher.encrypt(relay.model_dump_json().encode()).decode()
    session.merge(SmtpRelay(school_id=school_id, encrypted_settings=encrypted_settings))
    session.flush()
