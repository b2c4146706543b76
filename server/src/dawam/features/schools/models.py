from datetime import date
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Integer
from sqlmodel import Field, SQLModel

from dawam.core.enums import Language, Role
from dawam.core.models import SchoolRecord, SchoolRow, build_enum_type


class AssignmentKind(StrEnum):
    TEACH = auto()
    STUDENT_AFFAIRS = auto()
    STAFF_AFFAIRS = auto()
    GATE = auto()
    ACTIVITIES = auto()
    PLAN = auto()


class School(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    subscription_active: bool = True
    timezone: str = "Asia/Riyadh"
    weekdays: list[int] = Field(default=[0, 1, 2, 3, 4], sa_type=ARRAY(Integer))
    cover_weekly_limit: int = 4


class StaffMember(SchoolRecord, table=True):
    __tablename__ = "staff_member"

    full_name: str
    role: Role = Field(sa_type=build_enum_type(Role, "staff_role"))
    has_been_counsellor: bool = False
    active: bool = True


class StaffDetail(SchoolRow, table=True):
    __tablename__ = "staff_detail"

    staff_id: UUID = Field(primary_key=True)
    email: str | None = None
    language: Language = Field(
        default=Language.AR, sa_type=build_enum_type(Language, "language_code")
    )
    mfa_enrolled: bool = False
    cover_exempt: bool = False
    exempt_reason: str | None = None


class Assignment(SchoolRecord, table=True):
    staff_id: UUID
    kind: AssignmentKind = Field(sa_type=build_enum_type(AssignmentKind, "assignment_kind"))
    scope_class_id: UUID | None = None
    subject: str | None = None
    ends_on: date | None = None
    is_timetabled: bool = False
