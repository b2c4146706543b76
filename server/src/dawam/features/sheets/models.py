import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Uuid
from sqlmodel import Field

from dawam.core.models import SchoolRow, build_enum_type


class SheetState(StrEnum):
    DRAFT = auto()
    SUBMITTED = auto()


class Attendance(StrEnum):
    PRESENT = auto()
    ABSENT = auto()
    LATE = auto()
    EXCUSED = auto()


class EntrySource(StrEnum):
    TEACHER = auto()
    ADMIN = auto()


class EntryOrigin(StrEnum):
    SHEET = auto()
    LATE_ARRIVAL = auto()
    EXCUSE = auto()
    EXIT = auto()


class SheetRow(SchoolRow):
    class_id: UUID = Field(primary_key=True)
    date: dt.date = Field(primary_key=True)
    period_index: int = Field(primary_key=True)


class LessonSheet(SheetRow, table=True):
    __tablename__ = "lesson_sheet"

    teacher_ids: list[UUID] = Field(sa_type=ARRAY(Uuid))
    subject: str
    room: str | None = None
    starts_at: dt.datetime
    ends_at: dt.datetime
    is_recorded: bool = False
    state: SheetState = Field(
        default=SheetState.DRAFT, sa_type=build_enum_type(SheetState, "sheet_state")
    )
    submitted_at: dt.datetime | None = None
    present_count: int = 0
    absent_count: int = 0
    late_count: int = 0
    excused_count: int = 0


class SheetEntry(SheetRow, table=True):
    __tablename__ = "sheet_entry"

    student_id: UUID = Field(primary_key=True)
    attendance: Attendance = Field(sa_type=build_enum_type(Attendance, "attendance"))
    participation: int = 0
    behaviour: int = 0
    attendance_at: dt.datetime | None = None
    participation_at: dt.datetime | None = None
    behaviour_at: dt.datetime | None = None
    source: EntrySource = Field(sa_type=build_enum_type(EntrySource, "entry_source"))
    origin: EntryOrigin = Field(
        default=EntryOrigin.SHEET, sa_type=build_enum_type(EntryOrigin, "entry_origin")
    )
    recorded_by: UUID
    updated_at: dt.datetime
