import datetime as dt
from uuid import UUID

from pydantic import Field

from dawam.core.schemas import Name, RequestSchema, ResponseSchema, SchoolDate
from dawam.features.students.schemas import StudentSummary


class LateArrivalCreate(RequestSchema):
    id: UUID
    student_id: UUID
    arrival_time: dt.time | None = Field(
        default=None, description="Earlier today, in the school's timezone. The default is now."
    )


class LateArrival(ResponseSchema):
    id: UUID
    student: StudentSummary
    arrived_at: dt.datetime
    period_index: int
    recent_count: int = Field(description="The student's late arrivals in the 30 days to this one.")


class ExcuseCreate(RequestSchema):
    id: UUID = Field(description="Identifies the request, so that a retry creates nothing.")
    student_ids: set[UUID] = Field(min_length=1, max_length=100)
    starts_on: SchoolDate
    ends_on: SchoolDate
    reason: Name


class ExcuseUpdate(RequestSchema):
    ends_on: SchoolDate


class Excuse(ResponseSchema):
    id: UUID
    student: StudentSummary
    starts_on: dt.date
    ends_on: dt.date
    reason: str
    recorded_by_name: str
