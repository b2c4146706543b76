from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from dawam.core.schemas import Name, RequestSchema, ResponseSchema

Grade = Annotated[int, Field(ge=1, le=12)]
Section = Annotated[Name, StringConstraints(max_length=20)]


class ClassName(ResponseSchema):
    id: UUID
    grade: int
    section: str


class ClassSummary(ClassName):
    student_count: int


class ClassBatch(RequestSchema):
    """Every combination of `grades` and `sections`. Those that exist are skipped."""

    grades: Annotated[list[Grade], Field(min_length=1, max_length=12)]
    sections: Annotated[list[Section], Field(min_length=1, max_length=30)]


class ClassUpdate(RequestSchema):
    grade: Grade
    section: Section
