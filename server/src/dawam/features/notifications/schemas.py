from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel, StringConstraints

from dawam.core.schemas import WITHOUT_NUL, RequestSchema, ResponseSchema
from dawam.features.notifications.registry import NOTIFICATION_KINDS
from dawam.gateways.push import DevicePlatform


class NotificationKindName(RootModel[str]):
    # An enum in OpenAPI, so that the app's type check demands an entry for each kind.
    model_config = ConfigDict(
        json_schema_extra={"enum": [kind.name for kind in NOTIFICATION_KINDS]}
    )


class NotificationItem(ResponseSchema):
    id: UUID
    kind: NotificationKindName
    params: dict[str, Any] = Field(description="The kind decides the keys.")
    created_at: datetime
    read_at: datetime | None


class DeviceRegistration(RequestSchema):
    token: Annotated[str, StringConstraints(min_length=1, max_length=1024, pattern=WITHOUT_NUL)]
    platform: DevicePlatform
