import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from dawam.core.models import SchoolRecord, build_enum_type
from dawam.features.sheets.models import EntryOrigin, SheetRow


class AdminMark(SchoolRecord, table=True):
    """A late arrival, an excuse or an exit. Database triggers write its sheet entries."""

    __tablename__ = "admin_mark"

    student_id: UUID
    origin: EntryOrigin = Field(sa_type=build_enum_type(EntryOrigin, "entry_origin"))
    starts_on: dt.date
    ends_on: dt.date
    first_period_index: int = 1
    last_period_index: int = 12
    reason: str | None = None
    arrived_at: dt.datetime | None = None
    recorded_by: UUID
    recorded_at: dt.datetime


class MarkedEntry(SheetRow, table=True):
    __tablename__ = "marked_entry"

    student_id: UUID = Field(primary_key=True)
    mark_id: UUID
    previous_entry: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
