import datetime as dt
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, computed_field, field_validator, model_validator

from dawam.core.schemas import PeriodIndex, RequestSchema, ResponseSchema, SchoolDate
from dawam.features.classes.schemas import ClassName
from dawam.features.covers.proposal import ExclusionReason
from dawam.features.schools.schemas import StaffName
from dawam.features.sheets.keys import format_sheet_id
from dawam.features.timetable.models import CoverState

MAX_WEEKLY_LIMIT = 35


class AbsenceCreate(RequestSchema):
    staff_ids: list[UUID] = Field(min_length=1, max_length=200)
    starts_on: SchoolDate
    ends_on: SchoolDate
    first_period_index: PeriodIndex | None = Field(None, description="Null for whole days.")
    last_period_index: PeriodIndex | None = None

    @model_validator(mode="after")
    def check_period_range(self) -> Self:
        first, last = self.first_period_index, self.last_period_index
        if (first is None) != (last is None) or (first and last and first > last):
            raise ValueError("first_period_index and last_period_index must be a range or null")
        return self


class Absence(ResponseSchema):
    id: UUID
    teacher: StaffName
    starts_on: dt.date
    ends_on: dt.date
    first_period_index: int | None
    last_period_index: int | None


class CoverChoice(RequestSchema):
    cover_id: UUID
    state: Literal[CoverState.ASSIGNED, CoverState.OPEN, CoverState.NOT_NEEDED]
    teacher_id: UUID | None = None
    previous_teacher_id: UUID | None = Field(
        None, description="The cover's confirmed teacher when the leader made this choice."
    )

    @model_validator(mode="after")
    def check_teacher(self) -> Self:
        if (self.teacher_id is not None) != (self.state == CoverState.ASSIGNED):
            raise ValueError("teacher_id must be set exactly when state is assigned")
        return self


class CoverChoices(RequestSchema):
    date: SchoolDate
    choices: list[CoverChoice] = Field([], max_length=1000)

    @field_validator("choices")
    @classmethod
    def check_unique_covers(cls, choices: list[CoverChoice]) -> list[CoverChoice]:
        if len({choice.cover_id for choice in choices}) < len(choices):
            raise ValueError("each cover_id may appear once")
        return choices


class CoveredLesson(ResponseSchema):
    school_class: ClassName
    date: dt.date
    period_index: int
    subject: str
    room: str | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def sheet_id(self) -> str:
        return format_sheet_id(self.school_class.id, self.date, self.period_index)


class Cover(ResponseSchema):
    id: UUID
    date: dt.date
    period_index: int
    starts_at: dt.datetime
    ends_at: dt.datetime
    state: CoverState
    is_co_taught: bool = Field(description="A co-teacher, or their cover, takes the lesson.")
    teacher: StaffName | None
    absent_teacher: StaffName
    lessons: list[CoveredLesson] = Field(description="One for each class of a joint lesson.")


class TeacherLoad(StaffName):
    week_count: int
    term_count: int
    is_exempt: bool
    exempt_reason: str | None


class CoverCandidate(ResponseSchema):
    teacher: TeacherLoad = Field(description="The counts leave out the cover in question.")
    exclusion: ExclusionReason | None


class ExclusionCount(ResponseSchema):
    reason: ExclusionReason
    count: int


class CoverProposal(ResponseSchema):
    state: CoverState
    teacher: TeacherLoad | None
    is_manual: bool
    exclusions: list[ExclusionCount] = Field(description="Empty unless nobody is eligible.")


class PlannedCover(Cover):
    proposal: CoverProposal | None = Field(description="Unconfirmed; null where none is made.")


class CoverPlan(ResponseSchema):
    date: dt.date
    is_school_day: bool
    holiday_name: str | None
    period_count: int = Field(description="The periods of the school's longest day.")
    absences: list[Absence]
    covers: list[PlannedCover]


class CoverInbox(ResponseSchema):
    weekly_limit: int
    week_count: int
    term_count: int
    covers: list[Cover] = Field(description="From 7 days ago onward, earliest first.")


class CoverFairness(ResponseSchema):
    weekly_limit: int
    teachers: list[TeacherLoad] = Field(description="The most covers this term first.")


class WeeklyLimitUpdate(RequestSchema):
    weekly_limit: int = Field(ge=0, le=MAX_WEEKLY_LIMIT)


class CoverTotals(ResponseSchema):
    """Today's covers. Open and unacknowledged ones count until their lesson ends."""

    open_count: int
    missed_count: int = Field(description="Lessons that ended with their cover open.")
    filled_count: int
    unacknowledged_count: int
    next_open_lesson: CoveredLesson | None
