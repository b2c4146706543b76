"""The runtime role reaches this table only through database functions."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field

from dawam.core.models import SchoolRow, build_enum_type


class CodePurpose(StrEnum):
    INVITATION = auto()
    RESET = auto()
    FORGOTTEN_PASSWORD = auto()


class AccountCode(SchoolRow, table=True):
    __tablename__ = "account_code"

    staff_id: UUID = Field(primary_key=True)
    purpose: CodePurpose = Field(
        primary_key=True, sa_type=build_enum_type(CodePurpose, "code_purpose")
    )
    code_hash: str
    expires_at: datetime
