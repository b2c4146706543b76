"""The signed-in user's own notifications and device."""

from uuid import UUID

from sqlalchemy import func, update
from sqlmodel import col, select

from dawam.core.context import Context
from dawam.core.errors import InvalidRequestError
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import run_sql, update_record
from dawam.features.notifications.models import Notification
from dawam.features.notifications.schemas import DeviceRegistration, NotificationItem
from dawam.gateways.push import Device, InvalidTokenError

IS_UNREAD = col(Notification.read_at).is_(None)


async def list_notifications(context: Context, page: PageRequest) -> Page[NotificationItem]:
    notifications = await context.session.exec(
        select(Notification)
        .where(Notification.staff_id == context.user.id)
        .order_by(col(Notification.created_at).desc(), col(Notification.id))
        .offset(page.offset)
        .limit(page.fetch_limit)
    )
    return page.build_page([NotificationItem.model_validate(item) for item in notifications])


async def count_unread_notifications(context: Context) -> int:
    counts = await context.session.exec(
        select(func.count()).where(Notification.staff_id == context.user.id, IS_UNREAD)
    )
    return counts.one()


async def mark_read(context: Context, notification_id: UUID) -> NotificationItem:
    values = {"read_at": func.coalesce(Notification.read_at, context.now)}
    notification = await update_record(context.session, Notification, notification_id, values)
    return NotificationItem.model_validate(notification)


async def mark_all_read(context: Context) -> None:
    await context.session.exec(update(Notification).where(IS_UNREAD).values(read_at=context.now))


async def register_device(context: Context, registration: DeviceRegistration) -> None:
    device = Device(context.user.id, registration.token, registration.platform)
    try:
        await context.resources.gateways.push.register(device)
    except InvalidTokenError as error:
        raise InvalidRequestError(str(error)) from error
    await run_sql(
        context.session,
        "SELECT app.register_device(:session_id, :token, CAST(:platform AS device_platform))",
        session_id=context.user.session_id,
        token=device.token,
        platform=device.platform.value,
    )
