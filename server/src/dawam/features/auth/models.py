"""The runtime role reaches these tables only through database functions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Text
from sqlmodel import Field, SQLModel

from dawam.core.models import SchoolRecord, SchoolRow


class Credential(SchoolRow, table=True):
    staff_id: UUID = Field(primary_key=True)
    password_hash: str | None = None
    encrypted_mfa_secret: str | None = None
    last_totp_step: int = Field(default=0, sa_type=BigInteger)
    recovery_code_hashes: list[str] = Field(default=[], sa_type=ARRAY(Text))


class AuthSession(SchoolRecord, table=True):
    __tablename__ = "auth_session"

    staff_id: UUID
    mfa_verified: bool = False
    pending_mfa_secret: str | None = None
    expires_at: datetime


class RefreshToken(SQLModel, table=True):
    __tablename__ = "refresh_token"

    token_hash: str = Field(primary_key=True)
    session_id: UUID
    used_at: datetime | None = None


class AttemptCounter(SQLModel, table=True):
    __tablename__ = "attempt_counter"

    key_hash: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
