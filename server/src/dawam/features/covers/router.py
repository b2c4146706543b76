from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dawam.core.dependencies import ContextDep
from dawam.core.schemas import SchoolDate
from dawam.features.covers import absences, service
from dawam.features.covers.schemas import (
    AbsenceCreate,
    CoverCandidate,
    CoverChoices,
    CoverFairness,
    CoverInbox,
    CoverPlan,
    WeeklyLimitUpdate,
)

router = APIRouter(tags=["covers"])


@router.post("/teacher-absences", status_code=204)
async def create_teacher_absences(context: ContextDep, body: AbsenceCreate) -> None:
    """Record one absence for each of `staff_ids`, and open a cover for each missed lesson."""
    await absences.create_absences(context, body)


@router.delete("/teacher-absences/{absence_id}", status_code=204)
async def cancel_teacher_absence(
    context: ContextDep,
    absence_id: UUID,
    from_date: Annotated[SchoolDate | None, Query(alias="from")] = None,
) -> None:
    """Cancel the absence, or only its days from `from` onward."""
    await absences.cancel_absence(context, absence_id, from_date)


@router.get("/covers")
async def get_cover_plan(context: ContextDep, date: SchoolDate | None = None) -> CoverPlan:
    """A day's absences and covers. For those who manage covers, each open one has a proposal."""
    return await service.get_plan(context, CoverChoices(date=date or context.today))


@router.post("/covers/propose")
async def propose_cover_plan(context: ContextDep, body: CoverChoices) -> CoverPlan:
    """The day's plan around the leader's `choices`. Ignores invalid ones and stores nothing."""
    return await service.get_plan(context, body)


@router.post("/covers/confirm", status_code=204)
async def confirm_covers(context: ContextDep, body: CoverChoices) -> None:
    """Recheck and store all of `choices`, or none, and notify the teachers concerned."""
    await service.confirm_choices(context, body)


@router.get("/covers/inbox")
async def get_cover_inbox(context: ContextDep) -> CoverInbox:
    return await service.get_inbox(context)


@router.get("/covers/fairness")
async def get_cover_fairness(context: ContextDep, date: SchoolDate | None = None) -> CoverFairness:
    """Each teacher's covers in the week and the term of `date`."""
    return await service.get_fairness(context, date or context.today)


@router.put("/covers/weekly-limit", status_code=204)
async def set_cover_weekly_limit(context: ContextDep, body: WeeklyLimitUpdate) -> None:
    await service.set_weekly_limit(context, body.weekly_limit)


@router.post("/covers/{cover_id}/candidates")
async def list_cover_candidates(
    context: ContextDep, cover_id: UUID, body: CoverChoices
) -> list[CoverCandidate]:
    """The eligible teachers in fairness order, then the excluded ones. Stores nothing."""
    return await service.list_candidates(context, cover_id, body)


@router.post("/covers/{cover_id}/acknowledge", status_code=204)
async def acknowledge_cover(context: ContextDep, cover_id: UUID) -> None:
    await service.acknowledge_cover(context, cover_id)
