from datetime import date
from uuid import UUID

from dawam.core.models import SchoolRecord


class TeacherAbsence(SchoolRecord, table=True):
    __tablename__ = "teacher_absence"

    staff_id: UUID
    starts_on: date
    ends_on: date
    first_period_index: int | None = None
    last_period_index: int | None = None
