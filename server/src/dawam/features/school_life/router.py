"""Each PUT creates or replaces the record with that client-chosen id."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.core.schemas import SchoolDate
from dawam.features.school_life import agenda, recognitions, records
from dawam.features.school_life.models import (
    Activity,
    CalendarEvent,
    Recognition,
    RecognitionAudience,
)
from dawam.features.school_life.schemas import (
    ActivityDetail,
    ActivityInput,
    Agenda,
    CalendarEventInput,
    RecognitionDetail,
    RecognitionInput,
)

router = APIRouter(tags=["school life"])


@router.get("/activities")
async def list_activities(
    context: ContextDep, page: PageDep, *, is_past: bool = False
) -> Page[ActivityDetail]:
    """The activities from today on, or those before today; in both cases the nearest first."""
    return await agenda.list_activities(context, page, is_past=is_past)


@router.put("/activities/{activity_id}", status_code=204)
async def save_activity(context: ContextDep, activity_id: UUID, body: ActivityInput) -> None:
    await records.save_record(context, Activity, activity_id, body)


@router.delete("/activities/{activity_id}", status_code=204)
async def delete_activity(context: ContextDep, activity_id: UUID) -> None:
    await records.remove_record(context, Activity, activity_id)


@router.get("/calendar-events")
async def get_agenda(
    context: ContextDep,
    from_date: Annotated[SchoolDate, Query(alias="from")],
    to_date: Annotated[SchoolDate, Query(alias="to")],
) -> Agenda:
    """The events, activities, holidays and own visits that overlap a range of up to 62 days."""
    return await agenda.get_agenda(context, from_date, to_date)


@router.put("/calendar-events/{event_id}", status_code=204)
async def save_calendar_event(
    context: ContextDep, event_id: UUID, body: CalendarEventInput
) -> None:
    await records.save_record(context, CalendarEvent, event_id, body)


@router.delete("/calendar-events/{event_id}", status_code=204)
async def delete_calendar_event(context: ContextDep, event_id: UUID) -> None:
    await records.remove_record(context, CalendarEvent, event_id)


@router.get("/recognitions")
async def list_recognitions(
    context: ContextDep, page: PageDep, audience: RecognitionAudience | None = None
) -> Page[RecognitionDetail]:
    """The latest first."""
    return await recognitions.list_recognitions(context, page, audience=audience)


@router.get("/recognitions/{recognition_id}")
async def get_recognition(context: ContextDep, recognition_id: UUID) -> RecognitionDetail:
    return await recognitions.get_recognition(context, recognition_id)


@router.put("/recognitions/{recognition_id}", status_code=204)
async def save_recognition(
    context: ContextDep, recognition_id: UUID, body: RecognitionInput
) -> None:
    await recognitions.save_recognition(context, recognition_id, body)


@router.delete("/recognitions/{recognition_id}", status_code=204)
async def delete_recognition(context: ContextDep, recognition_id: UUID) -> None:
    await records.remove_record(context, Recognition, recognition_id)
