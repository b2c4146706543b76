import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field, computed_field

from dawam.core.schemas import ResponseSchema
from dawam.features.classes.schemas import ClassName
from dawam.features.covers.schemas import CoverTotals
from dawam.features.sheets.models import Attendance


class AttendanceTotals(ResponseSchema):
    """Counts of entries, one per student and recorded lesson."""

    present_count: int
    absent_count: int
    late_count: int
    excused_count: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def attendance_percent(self) -> float | None:
        """Present or late entries among all entries; null when nothing is recorded."""
        attended_count = self.present_count + self.late_count
        entry_count = attended_count + self.absent_count + self.excused_count
        return round(100 * attended_count / entry_count, 1) if entry_count else None


class DaySummary(AttendanceTotals):
    date: dt.date
    due_count: int
    submitted_count: int


class OutOfClassKind(StrEnum):
    LEFT_SCHOOL = auto()
    ON_PASS = auto()
    ABSENT = auto()
    LATE = auto()


class StudentInClass(ResponseSchema):
    student_id: UUID
    full_name: str
    school_class: ClassName


class OutOfClassStudent(StudentInClass):
    kind: OutOfClassKind
    since: dt.datetime
    was_present_earlier: bool


class Dashboard(ResponseSchema):
    date: dt.date
    is_school_day: bool
    holiday_name: str | None
    current_period_index: int | None
    days: list[DaySummary] = Field(description="The school days of the last 14 days, oldest first.")
    absent_student_count: int
    late_student_count: int
    out_of_class: list[OutOfClassStudent]
    covers: CoverTotals


class ClassAttendance(AttendanceTotals):
    school_class: ClassName


class AttendanceException(StudentInClass):
    attendance: Attendance
    period_indexes: list[int]


class DayAttendance(ResponseSchema):
    classes: list[ClassAttendance]
    students: list[AttendanceException]
