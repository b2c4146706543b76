"""Password hashing, signed tokens and encryption of stored secrets."""

import base64
import hashlib
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

import jwt
from anyio import CapacityLimiter, to_thread
from argon2 import PasswordHasher
from argon2.exceptions import VerificationError
from cryptography.fernet import Fernet
from pydantic import BaseModel

from dawam.core.errors import UnauthenticatedError
from dawam.core.settings import EncryptionSettings, Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)

TokenAudience = Literal["api", "mfa"]

password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
# Hashing runs off the event loop; the limit bounds its CPU and memory in a sign-in rush.
hashing_limiter = CapacityLimiter(2)


class TokenClaims(BaseModel):
    sub: UUID
    school_id: UUID
    session_id: UUID


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(password_hasher.hash, password, limiter=hashing_limiter)


async def verify_password(password_hash: str, password: str) -> bool:
    try:
        return await to_thread.run_sync(
            password_hasher.verify, password_hash, password, limiter=hashing_limiter
        )
    except VerificationError:
        return False


def hash_token(token: str) -> str:
    """Hash a high-entropy value for storage. Not for passwords."""
    return hashlib.sha256(token.encode()).hexdigest()


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.token_secret.get_secret_value(), "HS256")


def encode_token(settings: Settings, claims: TokenClaims, audience: TokenAudience) -> str:
    expires_at = datetime.now(UTC) + ACCESS_TOKEN_LIFETIME
    payload = {**claims.model_dump(mode="json"), "aud": audience, "exp": expires_at}
    return jwt.encode(payload, load_signing_key(settings), "HS256")


def decode_token(settings: Settings, token: str, audience: TokenAudience) -> TokenClaims:
    try:
        payload = jwt.decode(token, load_signing_key(settings), ["HS256"], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return TokenClaims.model_validate(payload)


def create_cipher(encryption_key: str) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(hashlib.sha256(encryption_key.encode()).digest()))


def encrypt_secret(settings: EncryptionSettings, secret: str) -> str:
    cipher = create_cipher(settings.encryption_key.get_secret_value())
    return cipher.encrypt(secret.encode()).decode()


def decrypt_secret(settings: EncryptionSettings, encrypted_secret: str) -> str:
    cipher = create_cipher(settings.encryption_key.get_secret_value())
    return cipher.decrypt(encrypted_secret).decode()
