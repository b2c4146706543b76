import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from dawam.core.schemas import Name, Note, RequestSchema, ResponseSchema, SchoolDate
from dawam.features.classes.schemas import ClassName
from dawam.features.school_life.models import ActivityKind, CalendarEventKind, RecognitionAudience
from dawam.features.schools.schemas import StaffName
from dawam.features.visits.schemas import VisitSummary


class ActivityInput(RequestSchema):
    kind: ActivityKind
    title: Name
    date: SchoolDate
    start_time: dt.time | None = None
    location: Annotated[Note, Field(max_length=200)] = ""
    supervisor_id: UUID | None = None
    details: Note = ""


class ActivityDetail(ResponseSchema):
    id: UUID
    kind: ActivityKind
    title: str
    date: dt.date
    start_time: dt.time | None
    location: str
    supervisor: StaffName | None
    details: str


class CalendarEventInput(RequestSchema):
    kind: CalendarEventKind
    title: Name
    starts_on: SchoolDate
    ends_on: SchoolDate
    start_time: dt.time | None = None
    details: Note = ""

    @model_validator(mode="after")
    def check_event_dates(self) -> Self:
        if self.ends_on < self.starts_on:
            raise ValueError(f"ends_on {self.ends_on} is before starts_on {self.starts_on}.")
        return self


class CalendarEventDetail(ResponseSchema):
    id: UUID
    kind: CalendarEventKind
    title: str
    starts_on: dt.date
    ends_on: dt.date
    start_time: dt.time | None
    details: str


class AgendaHoliday(ResponseSchema):
    id: UUID
    name: str
    starts_on: dt.date
    ends_on: dt.date


class Agenda(ResponseSchema):
    events: list[CalendarEventDetail]
    activities: list[ActivityDetail]
    holidays: list[AgendaHoliday]
    visits: list[VisitSummary] = Field(description="The user's own.")


class RecognitionInput(RequestSchema):
    audience: RecognitionAudience
    recipient_ids: set[UUID] = Field(min_length=1, max_length=100)
    title: Name
    date: SchoolDate
    details: Annotated[Note, Field(max_length=300)] = Field(
        default="", description="Printed on the certificate, which has one page."
    )


class Recipient(ResponseSchema):
    id: UUID
    full_name: str
    school_class: ClassName | None = Field(description="A student's class on that date.")


class RecognitionDetail(ResponseSchema):
    id: UUID
    audience: RecognitionAudience
    title: str
    date: dt.date
    details: str
    recipients: list[Recipient] = Field(description="Only those whom the user may read.")
