from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.counselling import absence_alerts, cases, incident_router, notes
from dawam.features.counselling.overview import get_overview
from dawam.features.counselling.schemas import (
    AbsenceAlert,
    AbsenceFollowUpCreate,
    CaseClosure,
    CaseCreate,
    CaseDetail,
    CaseFilter,
    CaseNoteCreate,
    CaseNotePhotoUpdate,
    CaseNoteUpdate,
    CaseSummary,
    CaseUpdate,
    CounsellingOverview,
)

router = APIRouter(tags=["counselling"])
router.include_router(incident_router.router)


@router.get("/counselling-overview")
async def get_counselling_overview(context: ContextDep) -> CounsellingOverview:
    return await get_overview(context)


@router.get("/absence-alerts")
async def list_absence_alerts(context: ContextDep, page: PageDep) -> Page[AbsenceAlert]:
    alerts, _ = await absence_alerts.list_alerts(context, page)
    return alerts


@router.post("/absence-follow-ups", status_code=204)
async def record_absence_follow_up(context: ContextDep, body: AbsenceFollowUpCreate) -> None:
    """End the student's alert until they reach a higher threshold."""
    await absence_alerts.record_follow_up(context, body.student_id, body.threshold)


@router.get("/counselling-cases")
async def list_cases(
    context: ContextDep,
    page: PageDep,
    student_id: UUID | None = None,
    status: CaseFilter | None = None,
) -> Page[CaseSummary]:
    return await cases.list_cases(context, student_id, status, page)


@router.post("/counselling-cases", status_code=201)
async def open_case(context: ContextDep, body: CaseCreate) -> CaseDetail:
    await cases.open_case(context, body)
    return await cases.get_case(context, body.id)


@router.get("/counselling-cases/{case_id}")
async def get_case(context: ContextDep, case_id: UUID) -> CaseDetail:
    return await cases.get_case(context, case_id)


@router.put("/counselling-cases/{case_id}", status_code=204)
async def update_case(context: ContextDep, case_id: UUID, body: CaseUpdate) -> None:
    await cases.update_case(context, case_id, body)


@router.post("/counselling-cases/{case_id}/close", status_code=204)
async def close_case(context: ContextDep, case_id: UUID, body: CaseClosure) -> None:
    await cases.close_case(context, case_id, body.outcome)


@router.post("/counselling-cases/{case_id}/reopen", status_code=204)
async def reopen_case(context: ContextDep, case_id: UUID) -> None:
    await cases.reopen_case(context, case_id)


@router.post("/counselling-cases/{case_id}/notes", status_code=204)
async def create_case_note(context: ContextDep, case_id: UUID, body: CaseNoteCreate) -> None:
    await notes.create_note(context, case_id, body)


@router.put("/case-notes/{note_id}", status_code=204)
async def update_case_note(context: ContextDep, note_id: UUID, body: CaseNoteUpdate) -> None:
    await notes.update_note(context, note_id, body)


@router.put("/case-notes/{note_id}/photo", status_code=204)
async def set_case_note_photo(
    context: ContextDep, note_id: UUID, body: CaseNotePhotoUpdate
) -> None:
    await notes.update_note(context, note_id, body)


@router.delete("/case-notes/{note_id}", status_code=204)
async def delete_case_note(context: ContextDep, note_id: UUID) -> None:
    await notes.delete_note(context, note_id)
