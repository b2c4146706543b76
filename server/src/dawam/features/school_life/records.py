"""Writes that activities, calendar events and recognitions share."""

from uuid import UUID

from pydantic import BaseModel

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.live import publish_topics
from dawam.core.models import SchoolRecord
from dawam.core.queries import delete_record
from dawam.features.calendar.records import upsert_records
from dawam.features.school_life.models import Activity, CalendarEvent, Recognition

TOPICS: dict[type[SchoolRecord], list[str]] = {
    Activity: ["activities", "agenda"],
    CalendarEvent: ["agenda"],
    Recognition: ["recognitions"],
}


async def save_record(
    context: Context, model: type[SchoolRecord], record_id: UUID, body: BaseModel
) -> None:
    context.require_permission(Permission.MANAGE_ACTIVITIES)
    keys = {"id": record_id, "school_id": context.user.school_id}
    await upsert_records(context, [model.model_validate(body, update=keys)])
    await publish_topics(context, *TOPICS[model])


async def remove_record(context: Context, model: type[SchoolRecord], record_id: UUID) -> None:
    context.require_permission(Permission.MANAGE_ACTIVITIES)
    await delete_record(context.session, model, record_id)
    await publish_topics(context, *TOPICS[model])
