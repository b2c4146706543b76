from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dawam.core.dependencies import ContextDep
from dawam.core.schemas import SchoolDate
from dawam.features.timetable import service
from dawam.features.timetable.schemas import Timetable

router = APIRouter(prefix="/timetable", tags=["timetable"])


@router.get("")
async def get_timetable(
    context: ContextDep,
    from_date: Annotated[SchoolDate | None, Query(alias="from")] = None,
    to_date: Annotated[SchoolDate | None, Query(alias="to")] = None,
    teacher_id: UUID | None = None,
    class_id: UUID | None = None,
) -> Timetable:
    """A teacher's or a class's lessons. The default is the user's own, for 7 days from today."""
    from_date = from_date or context.today
    to_date = to_date or from_date + timedelta(days=6)
    return await service.get_timetable(context, from_date, to_date, teacher_id, class_id)
