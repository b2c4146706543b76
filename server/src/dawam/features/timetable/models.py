import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field

from dawam.core.models import SchoolRecord, build_enum_type


class CoverState(StrEnum):
    OPEN = auto()
    ASSIGNED = auto()
    ACKNOWLEDGED = auto()
    NOT_NEEDED = auto()


class Lesson(SchoolRecord, table=True):
    class_id: UUID
    teacher_id: UUID
    weekday: int
    period_index: int
    subject: str
    room: str | None = None
    starts_on: dt.date
    ends_on: dt.date | None = None
    created_at: dt.datetime | None = None


class CoverAssignment(SchoolRecord, table=True):
    __tablename__ = "cover_assignment"

    date: dt.date
    period_index: int
    absent_teacher_id: UUID
    cover_teacher_id: UUID | None = None
    state: CoverState = Field(
        default=CoverState.OPEN, sa_type=build_enum_type(CoverState, "cover_state")
    )
    is_co_taught: bool = False
