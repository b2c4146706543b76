from datetime import timedelta
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.queries import fetch_value, get_record, run_sql
from dawam.features.classes.models import Student
from dawam.features.dashboard.schemas import AttendanceTotals
from dawam.features.students import queries
from dawam.features.students.schemas import StudentException, StudentTrends, StudentWeek

WEEK_COUNT = 8


async def count_unexcused_days(context: Context, student_id: UUID) -> int | None:
    # From a teacher's own lessons alone, one absence would look like a whole day.
    if not context.has_permission(Permission.READ_SHEETS):
        return None
    day_count: int = await fetch_value(
        context.session,
        queries.COUNT_UNEXCUSED_DAYS,
        school_id=context.user.school_id,
        student_id=student_id,
        year_start=await fetch_value(context.session, queries.GET_YEAR_START, today=context.today),
        today=context.today,
    )
    return day_count


async def get_trends(context: Context, student_id: UUID) -> StudentTrends:
    await get_record(context.session, Student, student_id)
    sunday = context.today - timedelta(days=context.today.isoweekday() % 7)
    week_starts = [sunday - timedelta(weeks=index) for index in reversed(range(WEEK_COUNT))]
    parameters = {"student_id": student_id, "from_date": week_starts[0], "today": context.today}
    weeks = await run_sql(
        context.session, queries.SUMMARISE_WEEKS, week_starts=week_starts, **parameters
    )
    exceptions = await run_sql(
        context.session,
        queries.LIST_RECENT_EXCEPTIONS,
        school_id=context.user.school_id,
        **parameters,
    )
    totals = {
        name: sum(getattr(week, name) for week in weeks) for name in AttendanceTotals.model_fields
    }
    return StudentTrends(
        totals=AttendanceTotals(**totals),
        weeks=[StudentWeek.model_validate(row) for row in weeks],
        recent_exceptions=[StudentException.model_validate(row) for row in exceptions],
        unexcused_day_count=await count_unexcused_days(context, student_id),
    )
