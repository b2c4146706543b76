"""Push through the operator's relay, in the HTTP format of appleboy/gorush."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any, Protocol
from uuid import UUID

import httpx2

RELAY_TIMEOUT_SECONDS = 15
# The app creates this channel.
ANDROID_CHANNEL_ID = "alerts"


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


# The relay puts an APNs token in a URL path.
TOKEN_PATTERNS = {
    DevicePlatform.IOS: re.compile(r"[0-9a-fA-F]+"),
    DevicePlatform.ANDROID: re.compile(r"[\w:.-]+", re.ASCII),
}
# gorush passes on the APNs reason or the FCM message, and no error code.
DEAD_TOKEN_ERRORS = {
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found.",
    "The registration token is not a valid FCM registration token",
}


@dataclass(frozen=True)
class Device:
    user_id: UUID
    token: str
    platform: DevicePlatform


@dataclass(frozen=True)
class PushPayload:
    notification_id: UUID
    title: str
    body: str


class InvalidTokenError(Exception):
    """No push will ever reach this token."""


class PushRelayError(Exception):
    """The relay answered, but delivered nothing."""


class PushGateway(Protocol):
    async def register(self, device: Device) -> None:
        """Accept `device` for later pushes, or raise `InvalidTokenError`."""

    async def send(self, device: Device, payload: PushPayload) -> None:
        """Raise `InvalidTokenError` for an invalid token. Any other exception is retried."""


class GorushPushGateway:
    """Without `relay_url`, nothing is sent. gorush reports failures only with `core.sync: true`."""

    def __init__(self, relay_url: str | None, apns_topic: str) -> None:
        self.relay_url = relay_url
        self.apns_topic = apns_topic
        self.tls_context = httpx2.create_ssl_context()

    async def register(self, device: Device) -> None:
        # gorush stores no tokens: each request names its own.
        if not TOKEN_PATTERNS[device.platform].fullmatch(device.token):
            raise InvalidTokenError(f"The token is not in the format of {device.platform}.")

    async def send(self, device: Device, payload: PushPayload) -> None:
        if not self.relay_url:
            return
        async with httpx2.AsyncClient(
            base_url=self.relay_url, timeout=RELAY_TIMEOUT_SECONDS, verify=self.tls_context
        ) as client:
            body = {"notifications": [self.build_notification(device, payload)]}
            result = (await client.post("/api/push", json=body)).raise_for_status().json()

        # A failed push is still a 200, with an entry in "logs".
        errors = {entry["error"] for entry in result["logs"] if entry["type"] == "failed-push"}
        if errors & DEAD_TOKEN_ERRORS:
            raise InvalidTokenError(f"The relay reported {sorted(errors)}.")
        if errors:
            raise PushRelayError(f"The relay reported {sorted(errors)}.")
        if result["counts"] == 0:
            raise PushRelayError(f"The relay has {device.platform} disabled.")

    def build_notification(self, device: Device, payload: PushPayload) -> dict[str, Any]:
        notification_id = str(payload.notification_id)
        common_fields = {
            "notif_id": notification_id,
            "tokens": [device.token],
            "title": payload.title,
            "message": payload.body,
            "priority": "high",
            "sound": "default",
            # expo-notifications reads a remote notification's data from the "body" key.
            "data": {"body": {"notificationId": notification_id}},
        }
        # With collapse_id or tag, a repeated delivery replaces the first on the phone.
        if device.platform is DevicePlatform.IOS:
            return common_fields | {
                "platform": 1,
                # On Android this field would broadcast to an FCM topic.
                "topic": self.apns_topic,
                "push_type": "alert",
                "collapse_id": notification_id,
            }
        return common_fields | {
            "platform": 2,
            "android": {"notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": notification_id}},
        }
