from uuid import UUID

from dawam.core.enums import Language
from dawam.core.queries import run_sql
from dawam.features.notifications.registry import NOTIFICATION_KINDS
from dawam.features.outbox.jobs import Job, JobKind
from dawam.gateways.push import Device, DevicePlatform, InvalidTokenError, PushPayload

KINDS_BY_NAME = {kind.name: kind for kind in NOTIFICATION_KINDS}


async def deliver_push(job: Job) -> None:
    database, notification_id = job.resources.database, UUID(job.payload["notification_id"])
    async with database.begin() as session:
        rows = await run_sql(
            session,
            "SELECT * FROM app.get_push(:notification_id, :session_id)",
            notification_id=notification_id,
            session_id=UUID(job.payload["session_id"]),
        )
    if not rows:
        return
    push = rows[0]
    kind = KINDS_BY_NAME[push.kind]
    text = kind.ar if push.language == Language.AR else kind.en
    device = Device(push.staff_id, push.token, DevicePlatform(push.platform))
    title, body = text.title.format_map(push.params), text.body.format_map(push.params)
    try:
        await job.resources.gateways.push.send(device, PushPayload(notification_id, title, body))
    except InvalidTokenError:
        async with database.begin() as session:
            await run_sql(session, "SELECT app.delete_device_token(:token)", token=device.token)


PUSH_JOB = JobKind("push", deliver_push)
