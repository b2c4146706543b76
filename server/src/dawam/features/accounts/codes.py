"""Codes that let an account's owner set its password."""

import hmac
from dataclasses import dataclass

from dawam.core.security import encrypt_secret
from dawam.core.settings import EncryptionSettings
from dawam.features.auth.codes import generate_code, normalize_code


@dataclass(frozen=True)
class NewCode:
    text: str
    code_hash: str
    # The form that waits in the mail outbox.
    encrypted_code: str


def hash_account_code(settings: EncryptionSettings, code: str) -> str:
    """The hash is keyed, so database access alone cannot store a code that the API accepts."""
    key = settings.encryption_key.get_secret_value().encode()
    return hmac.new(key, normalize_code(code).encode(), "sha256").hexdigest()


def create_account_code(settings: EncryptionSettings) -> NewCode:
    code = generate_code()
    return NewCode(code, hash_account_code(settings, code), encrypt_secret(settings, code))
