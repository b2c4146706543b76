import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field

from dawam.core.models import SchoolRecord, SchoolRow, build_enum_type


class PermitState(StrEnum):
    REQUESTED = auto()
    ISSUED = auto()
    USED = auto()
    EXPIRED = auto()
    REVOKED = auto()
    DECLINED = auto()


class PassDestination(StrEnum):
    TOILET = auto()
    CLINIC = auto()
    COUNSELLOR = auto()


class ExitPermit(SchoolRecord, table=True):
    """A database trigger creates the token, the excused entries and the notifications."""

    __tablename__ = "exit_permit"

    student_id: UUID
    state: PermitState = Field(sa_type=build_enum_type(PermitState, "permit_state"))
    reason: str
    collector: str | None = None
    valid_from: dt.datetime
    valid_until: dt.datetime
    requested_by: UUID | None = None
    decided_by: UUID | None = None
    decided_at: dt.datetime | None = None
    scanned_by: UUID | None = None
    used_at: dt.datetime | None = None
    idempotency_key: UUID | None = None


class ExitToken(SchoolRow, table=True):
    __tablename__ = "exit_token"

    permit_id: UUID = Field(primary_key=True)
    token: str


class ClassroomPass(SchoolRecord, table=True):
    __tablename__ = "classroom_pass"

    class_id: UUID
    date: dt.date
    period_index: int
    student_id: UUID
    destination: PassDestination = Field(
        sa_type=build_enum_type(PassDestination, "pass_destination")
    )
    started_by: UUID
    started_at: dt.datetime
    expires_at: dt.datetime
    ended_at: dt.datetime | None = None
