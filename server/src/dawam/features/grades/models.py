import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field

from dawam.core.models import SchoolRecord, SchoolRow, build_enum_type


class AssessmentKind(StrEnum):
    QUIZ = auto()
    EXAM = auto()
    COURSEWORK = auto()
    HOMEWORK = auto()


class Assessment(SchoolRecord, table=True):
    __tablename__ = "assessment"

    class_id: UUID
    subject: str
    teacher_id: UUID
    kind: AssessmentKind = Field(sa_type=build_enum_type(AssessmentKind, "assessment_kind"))
    title: str
    max_score: Decimal | None = None
    date: dt.date
    due_on: dt.date | None = None
    created_at: dt.datetime


class Score(SchoolRow, table=True):
    """At most one of `value`, `is_absent` and `done` is set. With none, the score is blank."""

    __tablename__ = "score"

    assessment_id: UUID = Field(primary_key=True)
    student_id: UUID = Field(primary_key=True)
    class_id: UUID
    subject: str
    value: Decimal | None = None
    is_absent: bool = False
    done: bool | None = None
