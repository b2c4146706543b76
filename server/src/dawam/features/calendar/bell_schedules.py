"""A schedule is edited as one list of periods, and stored as a row per weekday and period."""

from uuid import UUID

from sqlalchemy import delete, insert
from sqlmodel import col, select

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import InvalidRequestError
from dawam.core.queries import delete_record, get_record, run_sql
from dawam.features.calendar.errors import DefaultBellScheduleError
from dawam.features.calendar.models import BellSchedule, Period
from dawam.features.calendar.records import publish_calendar_change, upsert_records
from dawam.features.calendar.schemas import BellScheduleDetail, BellScheduleInput
from dawam.features.schools.models import School

LIST_SCHEDULES = """
    SELECT id, name, starts_on, ends_on,
        id = (SELECT bell_schedule_id FROM app.resolve_days(:school_id, :today, :today)) IS TRUE
            AS is_current,
        ARRAY(
            SELECT DISTINCT ON (period_index)
                json_build_object('start_time', start_time, 'end_time', end_time)
            FROM period WHERE bell_schedule_id = bell_schedule.id ORDER BY period_index, weekday
        ) AS periods,
        ARRAY(
            SELECT json_build_object('weekday', weekday, 'period_count', count(*))
            FROM period WHERE bell_schedule_id = bell_schedule.id GROUP BY weekday
            HAVING count(*) < (
                SELECT max(period_index) FROM period WHERE bell_schedule_id = bell_schedule.id
            )
            ORDER BY weekday
        ) AS short_days
    FROM bell_schedule ORDER BY starts_on DESC NULLS FIRST
"""

ADD_MISSING_WEEKDAYS = """
    INSERT INTO period (school_id, bell_schedule_id, weekday, period_index, start_time, end_time)
    SELECT DISTINCT ON (bell_schedule_id, school_weekday, period_index)
        school_id, bell_schedule_id, school_weekday, period_index, start_time, end_time
    FROM period, unnest((SELECT weekdays FROM school)) AS school_weekday
    WHERE (bell_schedule_id, school_weekday) NOT IN (SELECT bell_schedule_id, weekday FROM period)
"""


async def list_schedules(context: Context) -> list[BellScheduleDetail]:
    rows = await run_sql(
        context.session, LIST_SCHEDULES, school_id=context.user.school_id, today=context.today
    )
    return [BellScheduleDetail.model_validate(row) for row in rows]


async def add_missing_weekdays(context: Context) -> None:
    """Give each new school weekday the full day of every bell schedule."""
    await run_sql(context.session, ADD_MISSING_WEEKDAYS)


async def save_schedule(context: Context, schedule_id: UUID, schedule: BellScheduleInput) -> None:
    context.require_permission(Permission.MANAGE_SCHOOL)
    session, school_id = context.session, context.user.school_id
    stored_schedule = await session.get(BellSchedule, schedule_id)
    if stored_schedule and stored_schedule.starts_on is None and schedule.starts_on is not None:
        raise DefaultBellScheduleError
    weekdays = (await session.exec(select(School.weekdays))).one()
    period_counts = {day.weekday: day.period_count for day in schedule.short_days}
    periods = [
        Period(
            school_id=school_id,
            bell_schedule_id=schedule_id,
            weekday=weekday,
            period_index=period_index,
            **times.model_dump(),
        )
        for weekday in weekdays
        for period_index, times in enumerate(schedule.periods[: period_counts.get(weekday)], 1)
    ]
    if max(period.period_index for period in periods) < len(schedule.periods):
        raise InvalidRequestError("short_days must leave one school weekday with every period.")

    fields = schedule.model_dump(include={"name", "starts_on", "ends_on"})
    await upsert_records(context, [BellSchedule(id=schedule_id, school_id=school_id, **fields)])
    await session.exec(delete(Period).where(col(Period.bell_schedule_id) == schedule_id))
    await session.exec(insert(Period).values([period.model_dump() for period in periods]))
    await publish_calendar_change(context)


async def delete_schedule(context: Context, schedule_id: UUID) -> None:
    context.require_permission(Permission.MANAGE_SCHOOL)
    schedule = await get_record(context.session, BellSchedule, schedule_id)
    if schedule.starts_on is None:
        raise DefaultBellScheduleError
    await delete_record(context.session, BellSchedule, schedule_id)
    await publish_calendar_change(context)
