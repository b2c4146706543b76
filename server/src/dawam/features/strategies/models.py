import datetime as dt
from uuid import UUID

from dawam.core.models import SchoolRecord


class StrategyLog(SchoolRecord, table=True):
    __tablename__ = "strategy_log"

    teacher_id: UUID
    lesson_id: UUID | None
    date: dt.date
    # A trigger copies these three from the lesson.
    class_id: UUID | None = None
    subject: str | None = None
    period_index: int | None = None
    strategy: str
    notes: str = ""
