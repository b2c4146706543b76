from datetime import datetime
from uuid import UUID

from dawam.core.enums import Language, Permission, Role
from dawam.core.schemas import RequestSchema, ResponseSchema
from dawam.features.schools.models import AssignmentKind


class SchoolSummary(ResponseSchema):
    id: UUID
    name: str
    timezone: str
    weekdays: list[int]


class StaffName(ResponseSchema):
    id: UUID
    full_name: str


class Colleague(StaffName):
    role: Role


class Profile(Colleague):
    email: str
    language: Language
    permissions: list[Permission]
    assignment_kinds: list[AssignmentKind]
    school: SchoolSummary
    unread_notification_count: int
    server_time: datetime


class ProfileUpdate(RequestSchema):
    language: Language
