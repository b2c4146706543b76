import secrets

from dawam.features.notifications.kinds import NotificationKind, PushText
from tests.support.outbox import run_jobs

GREETING = NotificationKind(
    name="greeting", ar=PushText("تحية", "مرحبًا {name}"), en=PushText("Greeting", "Hello {name}")
)


def register_device(user, token=None):
    """Register an Android phone for the user's session, and return its token."""
    token = token or secrets.token_hex(32)
    user.put("/device-token", {"token": token, "platform": "android"}).raise_for_status()
    return token


def add_notification(user, kind="timetable_changed", params="{}"):
    user.factory.run_sql(
        "SELECT internal.notify_staff(:school_id, ARRAY[:staff_id], :kind, CAST(:params AS jsonb))",
        school_id=user.member.school_id,
        staff_id=user.id,
        kind=kind,
        params=params,
    )


def deliver_pushes(user):
    """Run the due jobs and return the payloads that the fake gateway has sent to `user`."""
    run_jobs(user.factory)
    pushes = user.factory.client.app.state.resources.gateways.push.pushes
    return [payload for device, payload in pushes if device.user_id == user.id]
