from datetime import date
from uuid import UUID

from dawam.core.models import SchoolRecord


class SchoolClass(SchoolRecord, table=True):
    __tablename__ = "school_class"

    grade: int
    section: str
    archived: bool = False


class Student(SchoolRecord, table=True):
    full_name: str
    student_no: str


class Enrolment(SchoolRecord, table=True):
    student_id: UUID
    class_id: UUID
    starts_on: date
    ends_on: date | None = None
