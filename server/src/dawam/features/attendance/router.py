from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.core.schemas import SchoolDate
from dawam.features.attendance import excuses, late_arrivals
from dawam.features.attendance.marks import cancel_mark
from dawam.features.attendance.schemas import (
    Excuse,
    ExcuseCreate,
    ExcuseUpdate,
    LateArrival,
    LateArrivalCreate,
)
from dawam.features.sheets.models import EntryOrigin

router = APIRouter(tags=["attendance"])


@router.get("/late-arrivals")
async def list_late_arrivals(
    context: ContextDep, date: SchoolDate, page: PageDep
) -> Page[LateArrival]:
    return await late_arrivals.list_late_arrivals(context, date, page)


@router.post("/late-arrivals", status_code=201)
async def record_late_arrival(context: ContextDep, body: LateArrivalCreate) -> LateArrival:
    return await late_arrivals.record_late_arrival(context, body)


@router.delete("/late-arrivals/{arrival_id}", status_code=204)
async def cancel_late_arrival(context: ContextDep, arrival_id: UUID) -> None:
    await cancel_mark(context, arrival_id, EntryOrigin.LATE_ARRIVAL)


@router.get("/excuses")
async def list_excuses(
    context: ContextDep, page: PageDep, is_finished: bool = False
) -> Page[Excuse]:
    return await excuses.list_excuses(context, is_finished, page)


@router.post("/excuses", status_code=204)
async def create_excuses(context: ContextDep, body: ExcuseCreate) -> None:
    """Create one excuse per student. In past lessons it replaces absences only."""
    await excuses.create_excuses(context, body)


@router.patch("/excuses/{excuse_id}", status_code=204)
async def update_excuse(context: ContextDep, excuse_id: UUID, body: ExcuseUpdate) -> None:
    await excuses.change_end_date(context, excuse_id, body.ends_on)


@router.delete("/excuses/{excuse_id}", status_code=204)
async def cancel_excuse(context: ContextDep, excuse_id: UUID) -> None:
    await cancel_mark(context, excuse_id, EntryOrigin.EXCUSE)
