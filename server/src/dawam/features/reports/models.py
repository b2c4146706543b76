from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from dawam.core.models import SchoolRecord, build_enum_type
from dawam.features.outbox.models import JobState


class ReportJob(SchoolRecord, table=True):
    __tablename__ = "report_job"

    requested_by: UUID
    requested_at: datetime
    state: JobState = Field(
        default=JobState.PENDING, sa_type=build_enum_type(JobState, "job_state")
    )
    progress: float = 0
    result_json: str | None = None
