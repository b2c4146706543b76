from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from dawam.core.models import SchoolRecord


class Notification(SchoolRecord, table=True):
    staff_id: UUID
    kind: str
    params: dict[str, Any] = Field(default={}, sa_type=JSONB)
    created_at: datetime
    read_at: datetime | None = None
