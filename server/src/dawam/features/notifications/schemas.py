from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, StringConstraints

from dawam.core.schemas import WITHOUT_NUL, RequestSchema, ResponseSchema
from dawam.gateways.push import DevicePlatform


class NotificationItem(ResponseSchema):
    id: UUID
    kind: str
    params: dict[str, Any] = Field(description="The kind decides the keys.")
    created_at: datetime
    read_at: datetime | None


class DeviceRegistration(RequestSchema):
    token: Annotated[str, StringConstraints(min_length=1, max_length=1024, pattern=WITHOUT_NUL)]
    platform: DevicePlatform
