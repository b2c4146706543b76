import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from dawam.core.schemas import Name, RequestSchema, ResponseSchema, SchoolDate
from dawam.features.classes.schemas import ClassName
from dawam.features.dashboard.schemas import AttendanceTotals
from dawam.features.sheets.models import Attendance, EntryOrigin

PhoneNumber = Annotated[str, StringConstraints(pattern=r"^\+?[0-9]{7,15}$")]


class StudentName(ResponseSchema):
    id: UUID
    full_name: str
    school_class: ClassName | None = Field(
        description="Today's class, or else the next one. Null for a withdrawn student."
    )


class StudentSummary(StudentName):
    student_no: str
    photo_key: UUID | None


class Guardian(ResponseSchema):
    phone: str
    full_name: str | None


class StudentEnrolment(ResponseSchema):
    school_class: ClassName
    starts_on: dt.date
    ends_on: dt.date | None


class StudentProfile(StudentSummary):
    enrolments: list[StudentEnrolment] = Field(description="Those the user may read, oldest first.")
    guardian: Guardian | None = Field(description="Null unless stored and readable by the user.")


class StudentWeek(AttendanceTotals):
    starts_on: dt.date
    positive_participation_count: int
    negative_participation_count: int
    positive_behaviour_count: int
    negative_behaviour_count: int


class StudentException(ResponseSchema):
    date: dt.date
    attendance: Attendance
    origin: EntryOrigin
    period_indexes: list[int]


class StudentTrends(ResponseSchema):
    """Figures over the lessons whose sheets the user may read: for a teacher, their own."""

    totals: AttendanceTotals
    weeks: list[StudentWeek]
    recent_exceptions: list[StudentException]
    unexcused_day_count: int | None = Field(
        description="In this academic year. Null for a user who reads only their own sheets."
    )


class StudentUpdate(RequestSchema):
    full_name: Name
    student_no: Name


class StudentCreate(StudentUpdate):
    id: UUID
    class_id: UUID
    guardian_phone: PhoneNumber | None = None


class StudentPhotoUpdate(RequestSchema):
    photo_key: UUID | None


class GuardianUpdate(RequestSchema):
    phone: PhoneNumber
    full_name: Name | None = None


class EnrolmentChange(RequestSchema):
    class_id: UUID | None = Field(description="Null withdraws the student.")
    from_date: SchoolDate
