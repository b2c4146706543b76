"""Attendance over a date range, read one batch of days at a time."""

from collections import Counter, defaultdict
from collections.abc import Awaitable, Callable, Iterable, Mapping
from datetime import date, timedelta
from uuid import UUID

from dawam.core.context import Context
from dawam.core.queries import run_sql
from dawam.features.dashboard.schemas import AttendanceTotals, ClassAttendance, DaySummary
from dawam.features.reports import queries
from dawam.features.reports.schemas import (
    AttendanceReport,
    AttendanceReportRequest,
    StudentAttendance,
)

BATCH_DAY_COUNT = 14

# By class id, then by student id, then by the name of a field of `StudentAttendance`.
EntryCounts = defaultdict[UUID, defaultdict[UUID, Counter[str]]]


def sum_totals(counts: Iterable[Mapping[str, int]]) -> dict[str, int]:
    rows = list(counts)
    return {name: sum(row[name] for row in rows) for name in AttendanceTotals.model_fields}


def split_range(request: AttendanceReportRequest) -> list[tuple[date, date]]:
    offsets = range(0, (request.to_date - request.from_date).days + 1, BATCH_DAY_COUNT)
    starts = [request.from_date + timedelta(offset) for offset in offsets]
    return [
        (start, min(start + timedelta(BATCH_DAY_COUNT - 1), request.to_date)) for start in starts
    ]


async def add_entry_counts(
    context: Context, counts: EntryCounts, parameters: dict[str, object]
) -> None:
    for row in await run_sql(context.session, queries.COUNT_ENTRIES, **parameters):
        counts[row.class_id][row.student_id].update(
            {name: getattr(row, name) for name in AttendanceTotals.model_fields}
        )
    for row in await run_sql(context.session, queries.LIST_UNEXCUSED_DAYS, **parameters):
        if row.student_id in counts.get(row.class_id, ()):
            counts[row.class_id][row.student_id]["unexcused_day_count"] += 1


async def assemble_report(
    context: Context, counts: EntryCounts, days: list[DaySummary]
) -> AttendanceReport:
    student_ids = [student_id for class_counts in counts.values() for student_id in class_counts]
    student_rows = await run_sql(context.session, queries.LIST_STUDENTS, ids=student_ids)
    class_rows = await run_sql(context.session, queries.LIST_CLASSES)
    classes = [
        ClassAttendance(school_class=row, **sum_totals(counts[row.id].values()))
        for row in class_rows
        if row.id in counts
    ]
    students = [
        StudentAttendance(
            student_id=student_id,
            full_name=full_name,
            student_no=student_no,
            school_class=item.school_class,
            **{"unexcused_day_count": 0, **student_counts},
        )
        for item in classes
        for student_id, full_name, student_no in student_rows
        if (student_counts := counts[item.school_class.id].get(student_id))
    ]
    totals = AttendanceTotals(**sum_totals(map(dict, classes)))
    return AttendanceReport(totals=totals, days=days, classes=classes, students=students)


async def build_attendance_report(
    context: Context,
    request: AttendanceReportRequest,
    save_progress: Callable[[float], Awaitable[None]] | None = None,
) -> AttendanceReport:
    counts: EntryCounts = defaultdict(lambda: defaultdict(Counter))
    days: list[DaySummary] = []
    batches = split_range(request)
    for batch_number, (from_date, to_date) in enumerate(batches, 1):
        parameters: dict[str, object] = {
            "school_id": context.user.school_id,
            "class_id": request.class_id,
            "from_date": from_date,
            "to_date": to_date,
        }
        await add_entry_counts(context, counts, parameters)
        if request.class_id is None:
            rows = await run_sql(context.session, queries.SUMMARISE_DAYS, **parameters)
            days += [DaySummary.model_validate(row) for row in rows if row.date <= context.today]
        if save_progress:
            await save_progress(batch_number / len(batches))
    return await assemble_report(context, counts, days)
