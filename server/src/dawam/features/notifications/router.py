from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.notifications import service
from dawam.features.notifications.schemas import DeviceRegistration, NotificationItem

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(context: ContextDep, page: PageDep) -> Page[NotificationItem]:
    """The user's own notifications, newest first. The unread count is in `/me`."""
    return await service.list_notifications(context, page)


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(context: ContextDep) -> None:
    await service.mark_all_read(context)


@router.post("/notifications/{notification_id}/read")
async def mark_notification_read(context: ContextDep, notification_id: UUID) -> NotificationItem:
    return await service.mark_read(context, notification_id)


@router.put("/device-token", status_code=204)
async def register_device(context: ContextDep, body: DeviceRegistration) -> None:
    """Send this user's pushes to the phone until the session ends."""
    await service.register_device(context, body)
