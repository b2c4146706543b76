import datetime as dt
from typing import Literal
from uuid import UUID

from pydantic import Field

from dawam.core.schemas import RequestSchema, ResponseSchema, SchoolDate
from dawam.features.classes.schemas import ClassName
from dawam.features.covers.schemas import Cover
from dawam.features.dashboard.schemas import (
    AttendanceTotals,
    ClassAttendance,
    DayAttendance,
    DaySummary,
    StudentInClass,
)
from dawam.features.outbox.models import JobState
from dawam.features.students.schemas import StudentException, StudentProfile

MAX_DAY_COUNT = 366


class AbsenceReport(DayAttendance):
    totals: AttendanceTotals
    all_classes: list[ClassName] = Field(description="With those that have no recorded sheet.")


class AttendanceReportRequest(RequestSchema):
    from_date: SchoolDate
    to_date: SchoolDate
    class_id: UUID | None = Field(default=None, description="Null for the whole school.")


class StudentAttendance(AttendanceTotals, StudentInClass):
    student_no: str
    unexcused_day_count: int


class AttendanceReport(ResponseSchema):
    totals: AttendanceTotals
    days: list[DaySummary] = Field(description="Empty in a report on one class.")
    classes: list[ClassAttendance]
    students: list[StudentAttendance] = Field(description="One for each student and class.")


class AttendanceReportStatus(ResponseSchema):
    job_id: UUID | None = Field(description="Null for a short range, which needs no job.")
    state: JobState
    progress: float = Field(description="From 0 to 1.")
    report: AttendanceReport | None = Field(description="Set once the state is done.")


class TeacherCoverTotals(ResponseSchema):
    full_name: str
    taken_count: int = 0
    acknowledged_count: int = 0
    missed_count: int = Field(default=0, description="The teacher's own lessons while absent.")


class CoverReport(ResponseSchema):
    teachers: list[TeacherCoverTotals] = Field(description="The most covers taken first.")
    covers: list[Cover]


class RecordScore(ResponseSchema):
    date: dt.date
    subject: str
    title: str
    max_score: float | None
    value: float | bool | Literal["absent"]


class RecordIncident(ResponseSchema):
    date: dt.date
    category: str
    severity: int
    note: str
    action_taken: str


class RecordCase(ResponseSchema):
    topic: str
    opened_on: dt.date
    closed_on: dt.date | None


class RecordExit(ResponseSchema):
    date: dt.date
    used_at: dt.datetime
    reason: str
    collector: str | None


class StudentAffairsRecord(ResponseSchema):
    incidents: list[RecordIncident]
    cases: list[RecordCase] = Field(description="Without their notes.")
    exits: list[RecordExit]


class StudentRecord(ResponseSchema):
    """A part that the user may not read is null. A teacher gets their own lessons and subjects."""

    student: StudentProfile
    totals: AttendanceTotals
    unexcused_day_count: int | None
    exceptions: list[StudentException]
    scores: list[RecordScore] | None
    affairs: StudentAffairsRecord | None
