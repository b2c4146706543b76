import datetime as dt
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from dawam.core.models import SchoolRecord, build_enum_type


class VisitState(StrEnum):
    SCHEDULED = auto()
    DONE = auto()


class VisitRubric(SQLModel, table=True):
    __tablename__ = "visit_rubric"

    school_id: UUID = Field(primary_key=True)
    sections: list[Any] = Field(sa_type=JSONB)


class Visit(SchoolRecord, table=True):
    __tablename__ = "visit"

    visitor_id: UUID
    teacher_id: UUID
    date: dt.date
    period_index: int
    school_class: dict[str, Any] = Field(sa_type=JSONB)
    subject: str
    state: VisitState = Field(
        default=VisitState.SCHEDULED, sa_type=build_enum_type(VisitState, "visit_state")
    )
    rubric: list[Any] = Field(sa_type=JSONB)
    ratings: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    strengths: str = ""
    recommendations: str = ""
