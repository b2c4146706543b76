"""One-time codes that people read and type."""

import secrets
import time
import unicodedata

import pyotp

from dawam.core.security import hash_token

# 32 characters, without 0, 1, I and O.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
RECOVERY_CODE_COUNT = 8


def generate_code() -> str:
    """Return 60 random bits as XXXX-XXXX-XXXX."""
    return "-".join("".join(secrets.choice(CODE_ALPHABET) for _ in range(4)) for _ in range(3))


def generate_recovery_codes() -> list[str]:
    return [generate_code() for _ in range(RECOVERY_CODE_COUNT)]


def normalize_code(code: str) -> str:
    """Drop separators, upper-case letters and convert Arabic-Indic digits."""
    characters = (character for character in code.upper() if character.isalnum())
    return "".join(str(unicodedata.decimal(character, character)) for character in characters)


def hash_code(code: str) -> str:
    return hash_token(normalize_code(code))


def find_totp_step(secret: str, code: str) -> int | None:
    """Return the time step that `code` belongs to, allowing one step of clock drift."""
    totp = pyotp.TOTP(secret)
    current_step = int(time.time()) // totp.interval
    for step in (current_step - 1, current_step, current_step + 1):
        if secrets.compare_digest(totp.generate_otp(step).encode(), normalize_code(code).encode()):
            return step
    return None
