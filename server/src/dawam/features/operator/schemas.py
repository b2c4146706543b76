from datetime import datetime
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from dawam.core.enums import Language
from dawam.core.schemas import Name
from dawam.features.staff.schemas import StaffEmail


class NewSchool(BaseModel):
    name: Name
    timezone: ZoneInfo
    language: Language
    principal_name: Name
    principal_email: StaffEmail


class AccountReset(BaseModel):
    email: StaffEmail
    new_email: StaffEmail | None
    includes_mfa: bool


class OperatorCode(BaseModel):
    email: str
    code: str
    expires_at: datetime
