import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from dawam.core.enums import Role
from dawam.core.schemas import Name, RequestSchema, ResponseSchema, SchoolDate
from dawam.features.classes.schemas import ClassName
from dawam.features.exits.models import PassDestination, PermitState
from dawam.features.students.schemas import StudentSummary


class PermitCreate(RequestSchema):
    id: UUID
    student_id: UUID
    reason: Name
    collector: Name | None = Field(default=None, description="Null if the student leaves alone.")
    date: SchoolDate
    from_time: dt.time = Field(description="In the school's timezone.")
    until_time: dt.time


class Permit(ResponseSchema):
    id: UUID
    student: StudentSummary
    state: PermitState
    reason: str
    collector: str | None
    valid_from: dt.datetime
    valid_until: dt.datetime
    requested_by: UUID | None
    requester_name: str | None
    decider_name: str | None
    decided_at: dt.datetime | None
    scanner_name: str | None
    used_at: dt.datetime | None


class PermitDetail(Permit):
    token: str | None = Field(description="Only while issued, and only for those who may issue.")


class GateVerdict(StrEnum):
    VALID = auto()
    NOT_YET_VALID = auto()
    USED = auto()
    EXPIRED = auto()
    REVOKED = auto()


class GatePermit(ResponseSchema):
    id: UUID
    full_name: str
    school_class: ClassName | None
    photo_key: UUID | None
    verdict: GateVerdict
    valid_from: dt.datetime
    valid_until: dt.datetime
    collector: str | None
    issuer_role: Role
    issued_at: dt.datetime
    used_at: dt.datetime | None


class PermitUse(RequestSchema):
    idempotency_key: UUID = Field(description="A retry with the same key reports the same exit.")


class PassCreate(RequestSchema):
    id: UUID
    sheet_id: Name
    student_id: UUID
    destination: PassDestination


class OpenPass(ResponseSchema):
    id: UUID
    student_id: UUID
    destination: PassDestination
    started_at: dt.datetime
