from datetime import date
from uuid import UUID

from sqlalchemy import FetchedValue
from sqlmodel import Field

from dawam.core.models import SchoolRecord


class SchoolClass(SchoolRecord, table=True):
    __tablename__ = "school_class"

    grade: int
    section: str
    archived: bool = False


class Student(SchoolRecord, table=True):
    full_name: str
    student_no: str
    search_text: str | None = Field(default=None, exclude=True, sa_column_args=[FetchedValue()])
    photo_key: UUID | None = None


class Enrolment(SchoolRecord, table=True):
    student_id: UUID
    class_id: UUID
    starts_on: date
    ends_on: date | None = None
