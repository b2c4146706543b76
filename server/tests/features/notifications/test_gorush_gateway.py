import asyncio
from unittest.mock import Mock
from uuid import uuid4

import httpx2
import pytest

from dawam.gateways.push import (
    Device,
    DevicePlatform,
    GorushPushGateway,
    InvalidTokenError,
    PushPayload,
    PushRelayError,
)
from tests.support.push_relay import run_push_relay

NOTIFICATION_ID = uuid4()
IPHONE = Device(uuid4(), "ab12", DevicePlatform.IOS)
ANDROID_PHONE = Device(uuid4(), "fcm:token-1_a", DevicePlatform.ANDROID)
EXPECTED_COMMON_FIELDS = {
    "notif_id": str(NOTIFICATION_ID),
    "title": "حصة انتظار",
    "message": "الحصة 3",
    "priority": "high",
    "sound": "default",
    "data": {"body": {"notificationId": str(NOTIFICATION_ID)}},
}


@pytest.fixture
def relay():
    with run_push_relay() as push_relay:
        yield push_relay


def send_push(relay_url, device=IPHONE):
    payload = PushPayload(NOTIFICATION_ID, "حصة انتظار", "الحصة 3")
    asyncio.run(GorushPushGateway(relay_url, "app.example").send(device, payload))


def test_ios_request_names_the_apns_topic(relay):
    send_push(relay.url, IPHONE)

    expected = {
        "tokens": ["ab12"],
        "platform": 1,
        "topic": "app.example",
        "push_type": "alert",
        "collapse_id": str(NOTIFICATION_ID),
    }
    assert relay.notifications == [EXPECTED_COMMON_FIELDS | expected]


def test_android_request_names_the_channel_and_no_topic(relay):
    send_push(relay.url, ANDROID_PHONE)

    expected = {
        "tokens": ["fcm:token-1_a"],
        "platform": 2,
        "android": {"notification": {"channel_id": "alerts", "tag": str(NOTIFICATION_ID)}},
    }
    assert relay.notifications == [EXPECTED_COMMON_FIELDS | expected]


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        ("Unregistered", InvalidTokenError),
        ("BadDeviceToken", InvalidTokenError),
        ("Requested entity was not found.", InvalidTokenError),
        ("ServiceUnavailable", PushRelayError),
        ("InvalidProviderToken", PushRelayError),
        ("max capacity reached", PushRelayError),
    ],
)
def test_failure_inside_a_200_response_is_raised(relay, error, expected):
    relay.error = error

    with pytest.raises(expected):
        send_push(relay.url)


def test_platform_disabled_on_the_relay_is_a_failure(relay):
    relay.target_count = 0

    with pytest.raises(PushRelayError, match="ios disabled"):
        send_push(relay.url)


def test_http_error_is_a_failure(relay):
    relay.status_code = 503

    with pytest.raises(httpx2.HTTPStatusError):
        send_push(relay.url)


def test_no_request_is_made_without_a_relay_url(monkeypatch):
    monkeypatch.setattr(httpx2, "AsyncClient", Mock())

    send_push(None)

    httpx2.AsyncClient.assert_not_called()


def test_register_refuses_an_ios_token_that_is_not_hexadecimal():
    gateway = GorushPushGateway(None, "app.example")
    asyncio.run(gateway.register(ANDROID_PHONE))

    with pytest.raises(InvalidTokenError):
        asyncio.run(gateway.register(Device(uuid4(), ANDROID_PHONE.token, DevicePlatform.IOS)))
