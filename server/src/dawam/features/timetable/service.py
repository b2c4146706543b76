from datetime import date
from uuid import UUID

from dawam.core.context import Context
from dawam.core.queries import run_sql
from dawam.core.schemas import check_date_range
from dawam.features.timetable import queries
from dawam.features.timetable.schemas import CalendarDay, DatedLesson, Timetable

MAX_DAY_COUNT = 120


async def list_days(context: Context, from_date: date, to_date: date) -> list[CalendarDay]:
    rows = await run_sql(
        context.session,
        queries.LIST_DAYS,
        school_id=context.user.school_id,
        from_date=from_date,
        to_date=to_date,
    )
    return [CalendarDay.model_validate(row) for row in rows]


async def resolve_lessons(
    context: Context,
    from_date: date,
    to_date: date,
    *,
    teacher_id: UUID | None = None,
    class_id: UUID | None = None,
) -> list[DatedLesson]:
    """Return the lessons that the user may read. `teacher_id` includes that teacher's covers."""
    rows = await run_sql(
        context.session,
        queries.LIST_LESSONS,
        school_id=context.user.school_id,
        from_date=from_date,
        to_date=to_date,
        teacher_id=teacher_id,
        class_id=class_id,
    )
    return [DatedLesson.model_validate(row) for row in rows]


async def get_timetable(
    context: Context, from_date: date, to_date: date, teacher_id: UUID | None, class_id: UUID | None
) -> Timetable:
    check_date_range(from_date, to_date, MAX_DAY_COUNT)
    if teacher_id is None and class_id is None:
        teacher_id = context.user.id
    return Timetable(
        days=await list_days(context, from_date, to_date),
        lessons=await resolve_lessons(
            context, from_date, to_date, teacher_id=teacher_id, class_id=class_id
        ),
    )
