from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from dawam.core.models import SchoolRow


class AuditEvent(SchoolRow, table=True):
    __tablename__ = "audit_event"

    id: int = Field(primary_key=True, sa_type=BigInteger)
    actor_id: UUID | None
    action: str
    staff_id: UUID | None
    student_id: UUID | None
    details: dict[str, Any] = Field(sa_type=JSONB)
    created_at: datetime
