from datetime import date, time
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from dawam.core.schemas import Name, PeriodIndex, RequestSchema, ResponseSchema, SchoolDate, Weekday
from dawam.features.classes.schemas import ClassName
from dawam.features.schools.schemas import Colleague


class WeekLesson(ResponseSchema):
    class_id: UUID
    weekday: int
    period_index: int
    teacher_id: UUID
    subject: str
    room: str | None


class WeekTeacher(Colleague):
    active: bool


class WeekPeriod(ResponseSchema):
    weekday: int
    period_index: int
    start_time: time


class TimetableWeek(ResponseSchema):
    from_date: date
    next_change_on: date | None = Field(description="The first later change already scheduled.")
    periods: list[WeekPeriod] = Field(description="The default bell schedule's periods.")
    classes: list[ClassName]
    teachers: list[WeekTeacher] = Field(description="Active staff, and any others with lessons.")
    lessons: list[WeekLesson]


class SlotAddress(RequestSchema):
    from_date: SchoolDate
    class_id: UUID
    weekday: Weekday
    period_index: PeriodIndex


class SlotUpdate(SlotAddress):
    subject: Name
    room: Name | None = None
    teacher_ids: Annotated[list[UUID], Field(min_length=1, max_length=5)]
    is_joint: bool = Field(default=False, description="Confirms a lesson for several classes.")
    replaces_lesson: bool = Field(
        default=False, description="Confirms that the class's present teachers lose the slot."
    )


class LessonReassignment(RequestSchema):
    from_date: SchoolDate
    old_teacher_id: UUID
    new_teacher_id: UUID
    skips_clashes: bool = Field(
        default=False, description="Leave the periods in which the new teacher is busy as they are."
    )

    @model_validator(mode="after")
    def check_teachers_differ(self) -> Self:
        if self.old_teacher_id == self.new_teacher_id:
            raise ValueError("new_teacher_id must differ from old_teacher_id.")
        return self


class TimetableChange(ResponseSchema):
    added_count: int
    removed_count: int
    is_deferred: bool = Field(description="True if a lesson that started today is kept for today.")
