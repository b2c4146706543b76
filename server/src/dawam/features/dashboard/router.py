from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.schemas import SchoolDate
from dawam.features.dashboard import service
from dawam.features.dashboard.schemas import Dashboard, DayAttendance
from dawam.features.timetable.schemas import DatedLesson

router = APIRouter(prefix="/dashboard", tags=["dashboard"])


@router.get("")
async def get_dashboard(context: ContextDep) -> Dashboard:
    return await service.get_dashboard(context)


@router.get("/attendance")
async def get_day_attendance(context: ContextDep, date: SchoolDate | None = None) -> DayAttendance:
    """Totals per class, and the students who were absent, late or excused."""
    return await service.get_day_attendance(context, date or context.today)


@router.get("/sheets")
async def list_due_lessons(
    context: ContextDep, date: SchoolDate | None = None
) -> list[DatedLesson]:
    """The lessons whose sheets are due. Co-teachers' lessons share a `sheet_id`."""
    return await service.list_due_lessons(context, date or context.today)
