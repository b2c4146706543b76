from datetime import date

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.queries import run_sql
from dawam.features.classes.queries import CLASS_ORDER
from dawam.features.dashboard.schemas import Dashboard, DayAttendance
from dawam.features.timetable.schemas import DatedLesson
from dawam.features.timetable.service import resolve_lessons

GET_DASHBOARD = """
    SELECT app.get_dashboard_totals() AS totals, app.list_out_of_class() AS students,
        app.get_cover_totals() AS covers
"""

LIST_CLASS_ATTENDANCE = f"""
    SELECT json_build_object('id', id, 'grade', grade, 'section', section) AS school_class,
        sum(present_count) AS present_count, sum(absent_count) AS absent_count,
        sum(late_count) AS late_count, sum(excused_count) AS excused_count
    FROM lesson_sheet JOIN school_class ON school_class.id = class_id
    WHERE date = :date AND is_recorded
        AND (SELECT holiday_name IS NULL FROM app.resolve_days(:school_id, :date, :date))
    GROUP BY id ORDER BY {CLASS_ORDER}
"""

LIST_ATTENDANCE_EXCEPTIONS = f"""
    SELECT student_id, full_name, attendance, period_indexes,
        json_build_object('id', class_id, 'grade', grade, 'section', section) AS school_class
    FROM app.list_attendance_exceptions(:school_id, :date)
    JOIN student ON student.id = student_id
    JOIN school_class ON school_class.id = class_id
    ORDER BY {CLASS_ORDER}, full_name
"""


async def get_dashboard(context: Context) -> Dashboard:
    [row] = await run_sql(context.session, GET_DASHBOARD)
    return Dashboard(**row.totals, out_of_class=row.students, covers=row.covers)


async def get_day_attendance(context: Context, day: date) -> DayAttendance:
    context.require_permission(Permission.READ_DASHBOARD)
    return await load_day_attendance(context, day)


async def load_day_attendance(context: Context, day: date) -> DayAttendance:
    parameters = {"school_id": context.user.school_id, "date": day}
    return DayAttendance(
        classes=await run_sql(context.session, LIST_CLASS_ATTENDANCE, **parameters),
        students=await run_sql(context.session, LIST_ATTENDANCE_EXCEPTIONS, **parameters),
    )


async def list_due_lessons(context: Context, day: date) -> list[DatedLesson]:
    context.require_permission(Permission.READ_DASHBOARD)
    lessons = await resolve_lessons(context, day, day)
    return [lesson for lesson in lessons if lesson.starts_at <= context.now]
