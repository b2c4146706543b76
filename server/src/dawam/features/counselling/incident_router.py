from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.counselling import incidents
from dawam.features.counselling.schemas import (
    IncidentCreate,
    IncidentDetail,
    IncidentOutcome,
    IncidentStatus,
    IncidentUpdate,
)

router = APIRouter(prefix="/incidents")


@router.get("")
async def list_incidents(
    context: ContextDep,
    page: PageDep,
    student_id: UUID | None = None,
    status: IncidentStatus | None = None,
) -> Page[IncidentDetail]:
    return await incidents.list_incidents(context, student_id, status, page)


@router.post("", status_code=201)
async def create_incident(context: ContextDep, body: IncidentCreate) -> IncidentDetail:
    await incidents.create_incident(context, body)
    return await incidents.get_incident(context, body.id)


@router.get("/{incident_id}")
async def get_incident(context: ContextDep, incident_id: UUID) -> IncidentDetail:
    return await incidents.get_incident(context, incident_id)


@router.put("/{incident_id}", status_code=204)
async def update_incident(context: ContextDep, incident_id: UUID, body: IncidentUpdate) -> None:
    await incidents.update_incident(context, incident_id, body)


@router.delete("/{incident_id}", status_code=204)
async def delete_incident(context: ContextDep, incident_id: UUID) -> None:
    await incidents.delete_incident(context, incident_id)


@router.post("/{incident_id}/refer", status_code=204)
async def refer_incident(context: ContextDep, incident_id: UUID) -> None:
    await incidents.refer_incident(context, incident_id)


@router.post("/{incident_id}/handle", status_code=204)
async def handle_incident(context: ContextDep, incident_id: UUID, body: IncidentOutcome) -> None:
    await incidents.handle_incident(context, incident_id, body.outcome)
