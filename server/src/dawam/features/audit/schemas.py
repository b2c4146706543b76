from datetime import date as calendar_date
from datetime import datetime
from enum import StrEnum, auto

from pydantic import Field

from dawam.core.enums import Role
from dawam.core.schemas import ResponseSchema
from dawam.features.classes.schemas import ClassName
from dawam.features.schools.models import AssignmentKind


class AuditCategory(StrEnum):
    ACCOUNTS = auto()
    ATTENDANCE = auto()
    SCORES = auto()


class AuditAction(StrEnum):
    STAFF_CREATED = auto()
    ROLE_CHANGED = auto()
    ASSIGNMENT_GRANTED = auto()
    ASSIGNMENT_REVOKED = auto()
    EXEMPTION_GRANTED = auto()
    EXEMPTION_REVOKED = auto()
    EMAIL_CHANGED = auto()
    INVITATION_ISSUED = auto()
    PASSWORD_RESET = auto()
    MFA_RESET = auto()
    ACCOUNT_DISABLED = auto()
    ACCOUNT_ENABLED = auto()
    ATTENDANCE_CORRECTED = auto()
    SCORE_CHANGED = auto()


class AuditDetails(ResponseSchema):
    """Each action fills the fields that apply to it."""

    old_value: bool | float | str | None = None
    new_value: bool | float | str | None = None
    role: Role | None = None
    kind: AssignmentKind | None = None
    school_class: ClassName | None = None
    subject: str | None = None
    reason: str | None = None
    date: calendar_date | None = None
    period_index: int | None = None
    assessment_title: str | None = None


class AuditEntry(ResponseSchema):
    id: int
    action: AuditAction
    created_at: datetime
    actor_name: str | None = Field(description="Null for the platform operator.")
    target_name: str = Field(description="The staff member or student concerned.")
    details: AuditDetails
