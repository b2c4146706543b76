import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field

from dawam.core.models import SchoolRecord, build_enum_type


class ActivityKind(StrEnum):
    CULTURAL = auto()
    SPORTS = auto()
    SCIENTIFIC = auto()
    ARTS = auto()
    TRIP = auto()
    COMMUNITY = auto()


class CalendarEventKind(StrEnum):
    MEETING = auto()
    EXAM = auto()
    OCCASION = auto()
    DEADLINE = auto()


class RecognitionAudience(StrEnum):
    STUDENTS = auto()
    STAFF = auto()


class Activity(SchoolRecord, table=True):
    __tablename__ = "activity"

    kind: ActivityKind = Field(sa_type=build_enum_type(ActivityKind, "activity_kind"))
    title: str
    date: dt.date
    start_time: dt.time | None = None
    location: str = ""
    supervisor_id: UUID | None = None
    details: str = ""


class CalendarEvent(SchoolRecord, table=True):
    __tablename__ = "calendar_event"

    kind: CalendarEventKind = Field(
        sa_type=build_enum_type(CalendarEventKind, "calendar_event_kind")
    )
    title: str
    starts_on: dt.date
    ends_on: dt.date
    start_time: dt.time | None = None
    details: str = ""


class Recognition(SchoolRecord, table=True):
    __tablename__ = "recognition"

    audience: RecognitionAudience = Field(
        sa_type=build_enum_type(RecognitionAudience, "recognition_audience")
    )
    title: str
    date: dt.date
    details: str = ""


class RecognitionRecipient(SchoolRecord, table=True):
    __tablename__ = "recognition_recipient"

    recognition_id: UUID
    student_id: UUID | None = None
    staff_id: UUID | None = None
