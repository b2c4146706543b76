import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field

from dawam.core.models import SchoolRecord, build_enum_type


class NominationState(StrEnum):
    SUBMITTED = auto()
    ACCEPTED = auto()
    DECLINED = auto()


class GiftedNomination(SchoolRecord, table=True):
    __tablename__ = "gifted_nomination"

    student_id: UUID
    teacher_id: UUID
    reason: str
    evidence: str
    state: NominationState = Field(
        default=NominationState.SUBMITTED,
        sa_type=build_enum_type(NominationState, "nomination_state"),
    )
    created_at: dt.datetime
    reviewed_by: UUID | None = None
    reviewed_at: dt.datetime | None = None
    review_note: str = ""
