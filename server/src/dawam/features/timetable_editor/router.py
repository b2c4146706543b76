from typing import Annotated

from fastapi import APIRouter, Query

from dawam.core.dependencies import ContextDep
from dawam.core.schemas import SchoolDate
from dawam.features.timetable_editor import service
from dawam.features.timetable_editor.schemas import (
    LessonReassignment,
    SlotAddress,
    SlotUpdate,
    TimetableChange,
    TimetableWeek,
)

router = APIRouter(prefix="/timetable", tags=["timetable editor"])


@router.get("/week")
async def get_timetable_week(
    context: ContextDep, from_date: Annotated[SchoolDate | None, Query(alias="from")] = None
) -> TimetableWeek:
    """The whole school's weekly lessons as they stand from a date, by default today."""
    return await service.get_week(context, from_date or context.today)


@router.put("/slot")
async def save_timetable_slot(context: ContextDep, body: SlotUpdate) -> TimetableChange:
    """Set one class's lesson in one weekly period, from `from_date` on."""
    return await service.save_slot(context, body)


@router.post("/slot/clear")
async def clear_timetable_slot(context: ContextDep, body: SlotAddress) -> TimetableChange:
    return await service.clear_slot(context, body)


@router.post("/reassign")
async def reassign_lessons(context: ContextDep, body: LessonReassignment) -> TimetableChange:
    """Give all of one teacher's lessons to another, from `from_date` on."""
    return await service.reassign_lessons(context, body)
