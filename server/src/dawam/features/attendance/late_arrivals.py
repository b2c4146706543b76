from datetime import date, datetime

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import ConflictError
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import fetch_value, get_record, insert_record, run_sql
from dawam.features.attendance import queries
from dawam.features.attendance.errors import ArrivalInFutureError, NoLessonRemainingError
from dawam.features.attendance.models import AdminMark
from dawam.features.attendance.schemas import LateArrival, LateArrivalCreate
from dawam.features.classes.models import Student
from dawam.features.sheets.models import EntryOrigin


async def build_mark(context: Context, body: LateArrivalCreate) -> AdminMark:
    """Cover the lesson under way at the arrival, or the next one between periods."""
    await get_record(context.session, Student, body.student_id)
    arrived_at = (
        datetime.combine(context.today, body.arrival_time, context.user.timezone)
        if body.arrival_time
        else context.now
    )
    if arrived_at > context.now:
        raise ArrivalInFutureError
    period_index = await fetch_value(
        context.session,
        queries.FIND_ARRIVAL_PERIOD,
        school_id=context.user.school_id,
        student_id=body.student_id,
        today=context.today,
        arrived_at=arrived_at,
    )
    if period_index is None:
        raise NoLessonRemainingError
    return AdminMark(
        id=body.id,
        school_id=context.user.school_id,
        student_id=body.student_id,
        origin=EntryOrigin.LATE_ARRIVAL,
        starts_on=context.today,
        ends_on=context.today,
        first_period_index=period_index,
        last_period_index=period_index,
        arrived_at=arrived_at,
        recorded_by=context.user.id,
        recorded_at=context.now,
    )


async def record_late_arrival(context: Context, body: LateArrivalCreate) -> LateArrival:
    context.require_permission(Permission.RECORD_ATTENDANCE)
    if await context.session.get(AdminMark, body.id) is None:
        await insert_record(context.session, await build_mark(context, body))
    rows = await run_sql(context.session, queries.GET_LATE_ARRIVAL, id=body.id, today=context.today)
    if not rows:
        raise ConflictError(f"id {body.id} belongs to a mark that is not a late arrival.")
    return LateArrival.model_validate(rows[0])


async def list_late_arrivals(context: Context, day: date, page: PageRequest) -> Page[LateArrival]:
    context.require_permission(Permission.RECORD_ATTENDANCE)
    rows = await run_sql(
        context.session,
        queries.LIST_LATE_ARRIVALS,
        date=day,
        today=context.today,
        offset=page.offset,
        limit=page.fetch_limit,
    )
    return page.build_page([LateArrival.model_validate(row) for row in rows])
