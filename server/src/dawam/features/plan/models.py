import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel

from dawam.core.models import SchoolRecord, build_enum_type


class IndicatorDirection(StrEnum):
    """Which values are better."""

    HIGHER = auto()
    LOWER = auto()


class IndicatorSource(StrEnum):
    """Every source but `manual` is computed from the school's records."""

    MANUAL = auto()
    ATTENDANCE_RATE = auto()
    SHEETS_SUBMITTED = auto()
    COVERS_FILLED = auto()
    VISITS_DONE = auto()


class PlanGoal(SchoolRecord, table=True):
    __tablename__ = "plan_goal"

    academic_year_id: UUID
    title: str
    copied_from_id: UUID | None = None
    created_at: dt.datetime


class Indicator(SchoolRecord, table=True):
    goal_id: UUID
    name: str
    source: IndicatorSource = Field(sa_type=build_enum_type(IndicatorSource, "indicator_source"))
    direction: IndicatorDirection = Field(
        sa_type=build_enum_type(IndicatorDirection, "indicator_direction")
    )
    target: float
    unit: str
    owner_id: UUID | None = None
    created_at: dt.datetime


class IndicatorValue(SchoolRecord, table=True):
    __tablename__ = "indicator_value"

    indicator_id: UUID
    measured_on: dt.date
    period: str
    value: float


class DayTotal(SQLModel, table=True):
    """A cache that only database functions read and write."""

    __tablename__ = "day_total"

    school_id: UUID = Field(primary_key=True)
    date: dt.date = Field(primary_key=True)
    present_count: int
    absent_count: int
    late_count: int
    excused_count: int
    due_count: int
    submitted_count: int
