from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from dawam.core.models import SchoolRecord, SchoolRow, build_enum_type
from dawam.gateways.push import DevicePlatform


class Notification(SchoolRecord, table=True):
    staff_id: UUID
    kind: str
    params: dict[str, Any] = Field(default={}, sa_type=JSONB)
    created_at: datetime
    read_at: datetime | None = None


class DeviceToken(SchoolRow, table=True):
    __tablename__ = "device_token"

    token: str = Field(primary_key=True)
    staff_id: UUID
    session_id: UUID
    platform: DevicePlatform = Field(sa_type=build_enum_type(DevicePlatform, "device_platform"))
