from datetime import date, time
from functools import cache
from itertools import pairwise
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, field_validator, model_validator

from dawam.core.schemas import Name, PeriodIndex, RequestSchema, ResponseSchema, SchoolDate, Weekday

list_timezones = cache(available_timezones)


def check_timezone(name: str) -> str:
    if name not in list_timezones():
        raise ValueError("timezone must be an IANA name, such as Asia/Riyadh.")
    return name


class SchoolSettings(RequestSchema):
    name: Name
    timezone: Annotated[str, AfterValidator(check_timezone)]
    weekdays: Annotated[set[Weekday], Field(min_length=1)]


class DateRangeInput(RequestSchema):
    name: Name
    starts_on: SchoolDate
    ends_on: SchoolDate

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.ends_on < self.starts_on:
            raise ValueError("ends_on must not be before starts_on.")
        return self


class TermInput(DateRangeInput):
    id: UUID


class AcademicYearInput(DateRangeInput):
    terms: Annotated[list[TermInput], Field(min_length=1, max_length=4)]

    @field_validator("terms")
    @classmethod
    def check_unique_ids(cls, terms: list[TermInput]) -> list[TermInput]:
        if len({term.id for term in terms}) < len(terms):
            raise ValueError("Each term needs its own id.")
        return terms


class DateRangeDetail(ResponseSchema):
    id: UUID
    name: str
    starts_on: date
    ends_on: date
    is_current: bool = Field(description="True if the range includes the school's today.")


class AcademicYearDetail(DateRangeDetail):
    terms: list[DateRangeDetail]


class PeriodTimes(RequestSchema):
    start_time: time
    end_time: time

    @field_validator("start_time", "end_time")
    @classmethod
    def check_local_time(cls, value: time) -> time:
        if value.tzinfo is not None:
            raise ValueError("A bell time is local to the school and takes no UTC offset.")
        return value


class ShortDay(RequestSchema):
    weekday: Weekday
    period_count: PeriodIndex


class BellScheduleInput(RequestSchema):
    name: Name
    starts_on: SchoolDate | None = Field(default=None, description="Null for the default schedule.")
    ends_on: SchoolDate | None = None
    periods: Annotated[list[PeriodTimes], Field(min_length=1, max_length=12)]
    short_days: list[ShortDay] = Field(default_factory=list, max_length=7)

    @field_validator("periods")
    @classmethod
    def check_period_order(cls, periods: list[PeriodTimes]) -> list[PeriodTimes]:
        if any(period.end_time <= period.start_time for period in periods):
            raise ValueError("Each period's end_time must be after its start_time.")
        if any(later.start_time < earlier.end_time for earlier, later in pairwise(periods)):
            raise ValueError("No period may start before the previous one ends.")
        return periods


class BellScheduleDetail(ResponseSchema):
    id: UUID
    name: str
    starts_on: date | None
    ends_on: date | None
    is_current: bool = Field(description="True for the schedule that applies today.")
    periods: list[PeriodTimes]
    short_days: list[ShortDay] = Field(description="The weekdays that end before the last period.")
