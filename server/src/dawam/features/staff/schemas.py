from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, EmailStr, Field, model_validator

from dawam.core.enums import Role
from dawam.core.schemas import Name, RequestSchema, ResponseSchema
from dawam.features.classes.schemas import ClassName
from dawam.features.schools.models import AssignmentKind
from dawam.features.schools.schemas import Colleague

StaffEmail = Annotated[EmailStr, AfterValidator(str.lower)]


class AccountStatus(StrEnum):
    ACTIVE = auto()
    PENDING = auto()
    NO_LOGIN = auto()
    DISABLED = auto()


class AssignmentInput(RequestSchema):
    kind: AssignmentKind
    scope_class_id: UUID | None = None
    subject: Name | None = None

    @model_validator(mode="after")
    def check_scope(self) -> Self:
        is_teach = self.kind == AssignmentKind.TEACH
        if any((value is not None) != is_teach for value in (self.scope_class_id, self.subject)):
            raise ValueError("scope_class_id and subject are required for teach, and only for it.")
        return self


class StaffUpdate(RequestSchema):
    full_name: Name
    role: Role
    email: StaffEmail | None = Field(default=None, description="Null means no login.")
    assignments: list[AssignmentInput] = Field(
        default_factory=list, max_length=200, description="All but the timetabled ones."
    )
    exempt_reason: Name | None = Field(default=None, description="Exempts from cover if set.")


class StaffCreate(StaffUpdate):
    id: UUID = Field(default_factory=uuid4)


class StaffSummary(Colleague):
    email: str | None
    status: AccountStatus
    cover_exempt: bool
    assignment_kinds: list[AssignmentKind]
    subjects: list[str]


class StaffAssignment(ResponseSchema):
    kind: AssignmentKind
    school_class: ClassName | None
    subject: str | None
    is_timetabled: bool


class StaffLesson(ResponseSchema):
    weekday: int
    period_index: int
    school_class: ClassName
    subject: str


class StaffCover(ResponseSchema):
    date: date
    period_index: int
    absent_teacher_name: str


class StaffAccount(StaffSummary):
    exempt_reason: str | None
    mfa_enrolled: bool
    has_been_counsellor: bool
    code_expires_at: datetime | None = Field(description="Of an unused invitation or reset code.")
    can_manage: bool
    has_mail_relay: bool
    assignments: list[StaffAssignment]
    lessons: list[StaffLesson] = Field(description="Weekly lessons that have not ended.")
    upcoming_covers: list[StaffCover]


class IssuedCode(ResponseSchema):
    staff_id: UUID
    code: str | None = Field(description="Null for a current or former counsellor.")
    expires_at: datetime
    is_mailed: bool = Field(description="False if the school has no SMTP relay.")


class SavedStaffAccount(ResponseSchema):
    id: UUID
    issued_code: IssuedCode | None
