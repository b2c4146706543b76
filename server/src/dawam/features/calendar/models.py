from datetime import date, time
from uuid import UUID

from sqlmodel import Field

from dawam.core.models import SchoolRecord, SchoolRow


class NamedDateRange(SchoolRecord):
    name: str
    starts_on: date
    ends_on: date


class AcademicYear(NamedDateRange, table=True):
    __tablename__ = "academic_year"


class Term(NamedDateRange, table=True):
    academic_year_id: UUID


class Holiday(NamedDateRange, table=True):
    pass


class BellSchedule(SchoolRecord, table=True):
    __tablename__ = "bell_schedule"

    name: str
    starts_on: date | None = None
    ends_on: date | None = None


class Period(SchoolRow, table=True):
    bell_schedule_id: UUID = Field(primary_key=True)
    weekday: int = Field(primary_key=True)
    period_index: int = Field(primary_key=True)
    start_time: time
    end_time: time
