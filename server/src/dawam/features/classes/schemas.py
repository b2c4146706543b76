from uuid import UUID

from dawam.core.schemas import ResponseSchema


class ClassName(ResponseSchema):
    id: UUID
    grade: int
    section: str


class ClassSummary(ClassName):
    student_count: int
