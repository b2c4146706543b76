"""Absences. A trigger derives their covers and notifies the teachers whose covers end."""

from datetime import date, timedelta
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.queries import delete_record, fetch_value, get_record, run_sql, update_record
from dawam.core.schemas import check_date_range
from dawam.features.covers import queries
from dawam.features.covers.models import TeacherAbsence
from dawam.features.covers.schemas import AbsenceCreate
from dawam.features.outbox.signal import schedule_worker_signal

MAX_DAY_COUNT = 366


async def begin_cover_change(context: Context) -> None:
    """Take the school's cover lock. Statements after it see every earlier change committed."""
    context.require_permission(Permission.MANAGE_COVERS)
    await run_sql(context.session, "SELECT app.lock_covers(:id)", id=context.user.school_id)
    schedule_worker_signal()


async def create_absences(context: Context, absence: AbsenceCreate) -> None:
    await begin_cover_change(context)
    check_date_range(absence.starts_on, absence.ends_on, MAX_DAY_COUNT)
    count = await fetch_value(context.session, queries.COUNT_STAFF, staff_ids=absence.staff_ids)
    if count < len(set(absence.staff_ids)):
        raise NotFoundError("staff_ids holds an id that is not of this school's staff.")
    await run_sql(
        context.session,
        queries.INSERT_ABSENCES,
        school_id=context.user.school_id,
        **absence.model_dump(),
    )


async def cancel_absence(context: Context, absence_id: UUID, from_date: date | None) -> None:
    await begin_cover_change(context)
    absence = await get_record(context.session, TeacherAbsence, absence_id)
    if from_date is None or from_date <= absence.starts_on:
        await delete_record(context.session, TeacherAbsence, absence_id)
    else:
        ends_on = min(absence.ends_on, from_date - timedelta(days=1))
        await update_record(context.session, TeacherAbsence, absence_id, {"ends_on": ends_on})
