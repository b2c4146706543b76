import datetime as dt
from uuid import UUID

from pydantic import Field

from dawam.core.schemas import Name, Note, RequestSchema, ResponseSchema, SchoolDate
from dawam.features.classes.schemas import ClassName


class StrategyLogUpdate(RequestSchema):
    strategy: Name
    notes: Note = ""


class StrategyLogCreate(StrategyLogUpdate):
    id: UUID
    lesson_id: UUID = Field(description="One of the user's timetabled lessons on `date`.")
    date: SchoolDate = Field(description="Today or earlier.")


class StrategyLogEntry(ResponseSchema):
    id: UUID
    teacher_id: UUID
    teacher_name: str
    date: dt.date
    period_index: int
    school_class: ClassName | None = Field(description="Null if the user may no longer read it.")
    subject: str
    strategy: str
    notes: str


class StrategyUsage(ResponseSchema):
    strategy: str
    use_count: int
