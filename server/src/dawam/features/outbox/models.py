from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from dawam.core.models import SchoolRecord, build_enum_type


class JobState(StrEnum):
    PENDING = auto()
    DONE = auto()
    FAILED = auto()


class OutboxJob(SchoolRecord, table=True):
    """The runtime role reaches this table only through database functions."""

    __tablename__ = "outbox_job"

    kind: str
    payload: dict[str, Any] = Field(default={}, sa_type=JSONB)
    requester_id: UUID | None = None
    requester_session_id: UUID | None = None
    state: JobState = Field(
        default=JobState.PENDING, sa_type=build_enum_type(JobState, "job_state")
    )
    attempt_count: int = 0
    run_at: datetime
