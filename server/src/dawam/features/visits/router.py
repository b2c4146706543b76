from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.visits import reading, rubric, service
from dawam.features.visits.models import VisitState
from dawam.features.visits.schemas import (
    Rubric,
    VisitCoverage,
    VisitCreate,
    VisitDetail,
    VisitEdits,
    VisitLessonInput,
    VisitSummary,
)

router = APIRouter(prefix="/visits", tags=["visits"])


@router.get("")
async def list_visits(
    context: ContextDep, page: PageDep, state: VisitState = VisitState.DONE
) -> Page[VisitSummary]:
    """Scheduled visits come earliest first, and completed ones latest first."""
    return await reading.list_visits(context, state, page)


@router.post("", status_code=201)
async def create_visit(context: ContextDep, body: VisitCreate) -> VisitDetail:
    """Schedule the user's visit to a timetabled lesson."""
    await service.create_visit(context, body)
    return await reading.get_visit(context, body.id)


@router.get("/coverage")
async def get_visit_coverage(context: ContextDep) -> VisitCoverage:
    return await reading.get_coverage(context)


@router.get("/rubric")
async def get_visit_rubric(context: ContextDep) -> Rubric:
    return await rubric.get_rubric(context)


@router.put("/rubric", status_code=204)
async def save_visit_rubric(context: ContextDep, body: Rubric) -> None:
    """A visit that has a rating keeps its rubric."""
    await rubric.save_rubric(context, body)


@router.get("/{visit_id}")
async def get_visit(context: ContextDep, visit_id: UUID) -> VisitDetail:
    return await reading.get_visit(context, visit_id)


@router.patch("/{visit_id}")
async def save_visit_edits(context: ContextDep, visit_id: UUID, body: VisitEdits) -> VisitDetail:
    await service.save_edits(context, visit_id, body)
    return await reading.get_visit(context, visit_id)


@router.put("/{visit_id}/lesson", status_code=204)
async def reschedule_visit(context: ContextDep, visit_id: UUID, body: VisitLessonInput) -> None:
    await service.reschedule_visit(context, visit_id, body)


@router.post("/{visit_id}/complete", status_code=204)
async def complete_visit(context: ContextDep, visit_id: UUID) -> None:
    """Make the visit read-only and notify its teacher. A retry changes nothing."""
    await service.complete_visit(context, visit_id)


@router.delete("/{visit_id}", status_code=204)
async def delete_visit(context: ContextDep, visit_id: UUID) -> None:
    await service.delete_visit(context, visit_id)
