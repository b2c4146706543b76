from typing import get_args
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.live import publish_topics
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import fetch_value, run_sql
from dawam.features.counselling import queries
from dawam.features.counselling.schemas import AbsenceAlert, AbsenceThreshold
from dawam.features.students.queries import GET_YEAR_START


async def list_alerts(context: Context, page: PageRequest) -> tuple[Page[AbsenceAlert], int]:
    """Return a page of the enrolled students past a threshold not yet followed up, and a total."""
    context.require_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    await run_sql(context.session, "SELECT app.refresh_unexcused_days()")
    rows = await run_sql(
        context.session,
        queries.LIST_ABSENCE_ALERTS,
        year_start=await fetch_value(context.session, GET_YEAR_START, today=context.today),
        today=context.today,
        thresholds=list(get_args(AbsenceThreshold)),
        offset=page.offset,
        limit=page.fetch_limit,
    )
    alerts = page.build_page([AbsenceAlert.model_validate(row) for row in rows])
    return alerts, rows[0].total_count if rows else 0


async def record_follow_up(context: Context, student_id: UUID, threshold: int) -> None:
    context.require_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    await run_sql(
        context.session,
        queries.INSERT_ABSENCE_FOLLOW_UP,
        school_id=context.user.school_id,
        student_id=student_id,
        today=context.today,
        threshold=threshold,
        user_id=context.user.id,
    )
    await publish_topics(context, "counselling", permission=Permission.MANAGE_STUDENT_AFFAIRS)
