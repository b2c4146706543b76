from datetime import datetime, time
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import insert_record, run_sql
from dawam.features.exits import queries
from dawam.features.exits.errors import PermitWindowInvalidError
from dawam.features.exits.models import ExitPermit, PermitState
from dawam.features.exits.schemas import Permit, PermitCreate, PermitDetail
from dawam.features.outbox.signal import schedule_worker_signal


async def get_permit(context: Context, permit_id: UUID) -> PermitDetail:
    rows = await run_sql(context.session, queries.GET_PERMIT, id=permit_id, today=context.today)
    if not rows:
        raise NotFoundError(f"Exit permit {permit_id} does not exist or is not readable.")
    return PermitDetail.model_validate(rows[0])


async def fetch_page(
    context: Context, sql: str, page: PageRequest, **parameters: object
) -> Page[Permit]:
    parameters |= {"today": context.today, "offset": page.offset, "limit": page.fetch_limit}
    rows = await run_sql(context.session, sql, **parameters)
    return page.build_page([Permit.model_validate(row) for row in rows])


async def list_permits(context: Context, is_past: bool, page: PageRequest) -> Page[Permit]:
    sql = queries.LIST_PAST_PERMITS if is_past else queries.LIST_CURRENT_PERMITS
    day_start = datetime.combine(context.today, time.min, context.user.timezone)
    return await fetch_page(context, sql, page, day_start=day_start)


async def list_student_permits(
    context: Context, student_id: UUID, page: PageRequest
) -> Page[Permit]:
    return await fetch_page(context, queries.LIST_STUDENT_PERMITS, page, student_id=student_id)


async def create_permit(context: Context, body: PermitCreate) -> PermitDetail:
    valid_from = datetime.combine(body.date, body.from_time, context.user.timezone)
    valid_until = datetime.combine(body.date, body.until_time, context.user.timezone)
    if valid_until <= max(valid_from, context.now):
        raise PermitWindowInvalidError
    can_issue = context.has_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    permit = ExitPermit(
        **body.model_dump(include={"id", "student_id", "reason", "collector"}),
        school_id=context.user.school_id,
        valid_from=valid_from,
        valid_until=valid_until,
        state=PermitState.ISSUED if can_issue else PermitState.REQUESTED,
        requested_by=None if can_issue else context.user.id,
        decided_by=context.user.id if can_issue else None,
        decided_at=context.now if can_issue else None,
    )
    await insert_record(context.session, permit)
    schedule_worker_signal()
    return await get_permit(context, body.id)


async def decide_request(context: Context, permit_id: UUID, *, is_approved: bool) -> None:
    sql = "SELECT app.decide_exit_request(:id, :is_approved)"
    await run_sql(context.session, sql, id=permit_id, is_approved=is_approved)
    schedule_worker_signal()


async def revoke_permit(context: Context, permit_id: UUID) -> None:
    await run_sql(context.session, "SELECT app.revoke_exit_permit(:id)", id=permit_id)
    schedule_worker_signal()
