from datetime import date
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.queries import fetch_value, run_sql
from dawam.core.schemas import check_date_range
from dawam.features.covers.schemas import Cover
from dawam.features.covers.service import list_teachers
from dawam.features.dashboard.service import load_day_attendance
from dawam.features.reports import queries
from dawam.features.reports.attendance import sum_totals
from dawam.features.reports.schemas import (
    MAX_DAY_COUNT,
    AbsenceReport,
    CoverReport,
    StudentAffairsRecord,
    StudentRecord,
    TeacherCoverTotals,
)
from dawam.features.schools.schemas import StaffName
from dawam.features.strategies.schemas import StrategyLogEntry
from dawam.features.students.queries import COUNT_UNEXCUSED_DAYS
from dawam.features.students.service import get_profile
from dawam.features.timetable.models import CoverState


def bind_range(context: Context, from_date: date, to_date: date) -> dict[str, object]:
    """Check the range, and return the parameters that the reports' queries share."""
    check_date_range(from_date, to_date, MAX_DAY_COUNT)
    return {
        "school_id": context.user.school_id,
        "timezone": context.user.timezone.key,
        "today": context.today,
        "from_date": from_date,
        "to_date": to_date,
    }


async def get_absence_report(context: Context, day: date) -> AbsenceReport:
    context.require_permission(Permission.READ_SHEETS)
    attendance = await load_day_attendance(context, day)
    listed_ids = {item.school_class.id for item in attendance.classes}
    listed_ids |= {item.school_class.id for item in attendance.students}
    classes = await run_sql(context.session, queries.LIST_CLASSES)
    return AbsenceReport(
        **dict(attendance),
        totals=sum_totals(map(dict, attendance.classes)),
        all_classes=[row for row in classes if not row.archived or row.id in listed_ids],
    )


async def get_cover_report(context: Context, from_date: date, to_date: date) -> CoverReport:
    context.require_permission(Permission.READ_COVERS)
    parameters = bind_range(context, from_date, to_date)
    rows = await run_sql(context.session, queries.LIST_COVERS, **parameters)
    covers = [Cover.model_validate(row) for row in rows]
    # Teachers without a cover are listed too, because the report shows the fairness of the load.
    totals = {
        teacher.id: TeacherCoverTotals(full_name=teacher.full_name)
        for teacher in await list_teachers(context, to_date)
        if teacher.is_active
    }

    def get_totals(teacher: StaffName) -> TeacherCoverTotals:
        return totals.setdefault(teacher.id, TeacherCoverTotals(full_name=teacher.full_name))

    for cover in covers:
        get_totals(cover.absent_teacher).missed_count += 1
        if cover.teacher:
            get_totals(cover.teacher).taken_count += 1
            get_totals(cover.teacher).acknowledged_count += cover.state is CoverState.ACKNOWLEDGED
    teachers = sorted(totals.values(), key=lambda teacher: -teacher.taken_count)
    return CoverReport(teachers=teachers, covers=covers)


async def list_strategy_logs(
    context: Context, teacher_id: UUID, from_date: date, to_date: date
) -> list[StrategyLogEntry]:
    if teacher_id != context.user.id:
        context.require_permission(Permission.READ_STRATEGY_LOGS)
    parameters = bind_range(context, from_date, to_date) | {"teacher_id": teacher_id}
    rows = await run_sql(context.session, queries.LIST_STRATEGY_LOGS, **parameters)
    return [StrategyLogEntry.model_validate(row) for row in rows]


async def get_student_record(
    context: Context, student_id: UUID, from_date: date, to_date: date
) -> StudentRecord:
    session = context.session
    parameters = bind_range(context, from_date, to_date) | {"student_id": student_id}
    student = await get_profile(context, student_id)
    [totals] = await run_sql(session, queries.COUNT_STUDENT_ENTRIES, **parameters)
    unexcused_day_count = scores = affairs = None
    if context.has_permission(Permission.READ_SHEETS):
        unexcused_day_count = await fetch_value(
            session,
            COUNT_UNEXCUSED_DAYS,
            **parameters | {"year_start": from_date, "today": to_date},
        )
    if context.user.permissions & {Permission.READ_GRADES, Permission.TEACH}:
        scores = await run_sql(session, queries.LIST_STUDENT_SCORES, **parameters)
    if context.has_permission(Permission.MANAGE_STUDENT_AFFAIRS):
        affairs = StudentAffairsRecord(
            incidents=await run_sql(session, queries.LIST_STUDENT_INCIDENTS, **parameters),
            cases=await run_sql(session, queries.LIST_STUDENT_CASES, **parameters),
            exits=await run_sql(session, queries.LIST_STUDENT_EXITS, **parameters),
        )
    return StudentRecord(
        student=student,
        totals=totals,
        unexcused_day_count=unexcused_day_count,
        exceptions=await run_sql(session, queries.LIST_STUDENT_EXCEPTIONS, **parameters),
        scores=scores,
        affairs=affairs,
    )
