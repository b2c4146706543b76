from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Integer
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Column, Field

from dawam.core.models import SchoolRecord, SchoolRow


class Exam(SchoolRecord, table=True):
    __tablename__ = "exam"

    assessment_id: UUID
    class_id: UUID
    subject: str
    questions: list[dict[str, Any]] = Field(sa_type=JSONB)
    is_key_only: bool
    exam_number: int
    is_printed: bool = False
    revision: int = 1
    pdf_key: UUID | None = None


class ExamStudentRow(SchoolRow):
    exam_id: UUID = Field(primary_key=True)
    student_id: UUID = Field(primary_key=True)
    class_id: UUID
    subject: str


class ExamSeat(ExamStudentRow, table=True):
    __tablename__ = "exam_seat"

    seat_number: int


class OmrResult(ExamStudentRow, table=True):
    __tablename__ = "omr_result"

    scan_id: UUID
    answers: list[int | None] = Field(sa_column=Column(ARRAY(Integer)))
    score: Decimal
    image_key: UUID | None = None
    confirmed: bool = True
