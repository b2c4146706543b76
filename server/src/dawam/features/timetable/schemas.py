import datetime as dt
from uuid import UUID

from pydantic import Field, computed_field

from dawam.core.schemas import ResponseSchema
from dawam.features.classes.schemas import ClassName
from dawam.features.schools.schemas import StaffName
from dawam.features.sheets.keys import format_sheet_id
from dawam.features.sheets.models import SheetState
from dawam.features.timetable.models import CoverState


class DatedPeriod(ResponseSchema):
    period_index: int
    starts_at: dt.datetime
    ends_at: dt.datetime


class CalendarDay(ResponseSchema):
    date: dt.date
    is_school_day: bool
    holiday_name: str | None
    periods: list[DatedPeriod]


class LessonCover(ResponseSchema):
    id: UUID
    state: CoverState
    teacher: StaffName | None


class DatedLesson(DatedPeriod):
    lesson_id: UUID
    date: dt.date
    school_class: ClassName
    teacher: StaffName = Field(description="The timetabled teacher, also when they are absent.")
    subject: str
    room: str | None
    cover: LessonCover | None = Field(description="Set when the timetabled teacher is absent.")
    sheet_state: SheetState | None = Field(description="Null until the roster is recorded.")

    @computed_field  # type: ignore[prop-decorator]
    @property
    def sheet_id(self) -> str:
        return format_sheet_id(self.school_class.id, self.date, self.period_index)


class Timetable(ResponseSchema):
    days: list[CalendarDay]
    lessons: list[DatedLesson]
