import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field

from dawam.core.models import SchoolRecord, SchoolRow, build_enum_type
from dawam.features.sheets.models import SheetRow


class CaseNoteKind(StrEnum):
    OPENING = auto()
    FOLLOW_UP = auto()
    CLOSING = auto()
    REOPENING = auto()


class Incident(SchoolRecord, table=True):
    student_id: UUID
    recorded_by: UUID
    category: str
    severity: int
    note: str = ""
    action_taken: str = ""
    at: dt.datetime
    referred_at: dt.datetime | None = None
    handled_at: dt.datetime | None = None
    handled_by: UUID | None = None
    outcome: str = ""


class CounsellingCase(SchoolRecord, table=True):
    __tablename__ = "counselling_case"

    student_id: UUID
    topic: str
    follow_up_on: dt.date | None = None
    opened_at: dt.datetime
    closed_at: dt.datetime | None = None


class CaseNote(SchoolRecord, table=True):
    __tablename__ = "case_note"

    case_id: UUID
    author_id: UUID
    kind: CaseNoteKind = Field(sa_type=build_enum_type(CaseNoteKind, "case_note_kind"))
    date: dt.date
    text: str
    is_confidential: bool = False
    photo_key: UUID | None = None
    incident_id: UUID | None = None
    absence_threshold: int | None = None
    created_at: dt.datetime


class AbsenceFollowUp(SchoolRow, table=True):
    __tablename__ = "absence_follow_up"

    student_id: UUID = Field(primary_key=True)
    date: dt.date = Field(primary_key=True)
    threshold: int = Field(primary_key=True)
    recorded_by: UUID


class UnexcusedDay(SchoolRow, table=True):
    """Current only after `app.refresh_unexcused_days`."""

    __tablename__ = "unexcused_day"

    date: dt.date = Field(primary_key=True)
    student_id: UUID = Field(primary_key=True)


class ChangedSheet(SheetRow, table=True):
    __tablename__ = "changed_sheet"
