from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.live import publish_topics
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import delete_record, get_record, insert_record, run_sql, update_record
from dawam.features.counselling import queries
from dawam.features.counselling.errors import IncidentHandledError, IncidentInFutureError
from dawam.features.counselling.models import Incident
from dawam.features.counselling.notifications import INCIDENT_REFERRED
from dawam.features.counselling.schemas import (
    IncidentCreate,
    IncidentDetail,
    IncidentStatus,
    IncidentUpdate,
)
from dawam.features.notifications.sending import notify_permission_holders, notify_staff

MAX_CLOCK_SKEW = timedelta(minutes=5)


async def list_incidents(
    context: Context, student_id: UUID | None, status: IncidentStatus | None, page: PageRequest
) -> Page[IncidentDetail]:
    """List the school's incidents for student affairs, and their own reports for anyone else."""
    rows = await run_sql(
        context.session,
        queries.LIST_INCIDENTS,
        student_id=student_id,
        status=status and status.value,
        today=context.today,
        timezone=context.user.timezone.key,
        offset=page.offset,
        limit=page.fetch_limit,
    )
    return page.build_page([IncidentDetail.model_validate(row) for row in rows])


async def get_incident(context: Context, incident_id: UUID) -> IncidentDetail:
    rows = await run_sql(
        context.session,
        queries.GET_INCIDENT,
        id=incident_id,
        today=context.today,
        timezone=context.user.timezone.key,
    )
    if not rows:
        raise NotFoundError(f"Incident {incident_id} does not exist or is not readable.")
    return IncidentDetail.model_validate(rows[0])


def build_columns(context: Context, body: IncidentUpdate) -> dict[str, Any]:
    at = datetime.combine(body.date, body.time, context.user.timezone)
    if at > context.now + MAX_CLOCK_SKEW:
        raise IncidentInFutureError
    return body.model_dump(include={"category", "severity", "note", "action_taken"}) | {"at": at}


async def publish_incident(context: Context, incident: Incident) -> None:
    await publish_topics(
        context,
        "incidents",
        "counselling",
        permission=Permission.MANAGE_STUDENT_AFFAIRS,
        staff_ids=[incident.recorded_by],
    )


async def save_columns(context: Context, incident_id: UUID, values: dict[str, Any]) -> None:
    incident = await update_record(context.session, Incident, incident_id, values)
    await publish_incident(context, incident)


async def get_editable_incident(context: Context, incident_id: UUID) -> Incident:
    incident = await get_record(context.session, Incident, incident_id)
    if incident.handled_at and not context.has_permission(Permission.MANAGE_STUDENT_AFFAIRS):
        raise IncidentHandledError
    return incident


async def create_incident(context: Context, body: IncidentCreate) -> None:
    incident = Incident(
        id=body.id,
        school_id=context.user.school_id,
        student_id=body.student_id,
        recorded_by=context.user.id,
        **build_columns(context, body),
    )
    await insert_record(context.session, incident)
    await publish_incident(context, incident)
    if body.is_referred:
        await refer_incident(context, body.id)


async def update_incident(context: Context, incident_id: UUID, body: IncidentUpdate) -> None:
    await get_editable_incident(context, incident_id)
    await save_columns(context, incident_id, build_columns(context, body))


async def delete_incident(context: Context, incident_id: UUID) -> None:
    incident = await get_editable_incident(context, incident_id)
    await delete_record(context.session, Incident, incident_id)
    await publish_incident(context, incident)


async def refer_incident(context: Context, incident_id: UUID) -> None:
    """Notify the counsellors, or student affairs in a school without one."""
    incident = await get_record(context.session, Incident, incident_id)
    if incident.referred_at:
        return
    if incident.handled_at:
        raise IncidentHandledError
    await save_columns(context, incident_id, {"referred_at": context.now})
    params = {"incident_id": incident_id}
    rows = await run_sql(context.session, queries.LIST_OTHER_COUNSELLORS, user_id=context.user.id)
    if rows:
        await notify_staff(context, (row.id for row in rows), INCIDENT_REFERRED, params)
    else:
        await notify_permission_holders(
            context, Permission.MANAGE_STUDENT_AFFAIRS, INCIDENT_REFERRED, params
        )


async def handle_incident(context: Context, incident_id: UUID, outcome: str) -> None:
    """Its handler may repeat this; a colleague's outcome is never overwritten."""
    context.require_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    incident = await context.session.get(Incident, incident_id, with_for_update=True)
    if incident and incident.handled_by not in (None, context.user.id):
        raise IncidentHandledError
    values = {"handled_at": context.now, "handled_by": context.user.id, "outcome": outcome}
    await save_columns(context, incident_id, values)
