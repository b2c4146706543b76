from datetime import date
from uuid import UUID, uuid5

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import fetch_value, run_sql, update_record
from dawam.core.schemas import check_date_range
from dawam.features.attendance import queries
from dawam.features.attendance.errors import ExcuseOverlapError
from dawam.features.attendance.marks import get_mark
from dawam.features.attendance.models import AdminMark
from dawam.features.attendance.schemas import Excuse, ExcuseCreate
from dawam.features.sheets.models import EntryOrigin

MAX_EXCUSE_DAY_COUNT = 120


async def check_dates(
    context: Context, student_id_by_excuse_id: dict[UUID, UUID], starts_on: date, ends_on: date
) -> None:
    check_date_range(starts_on, ends_on, MAX_EXCUSE_DAY_COUNT)
    full_name = await fetch_value(
        context.session,
        queries.FIND_OVERLAPPING_STUDENT,
        ids=list(student_id_by_excuse_id),
        student_ids=list(student_id_by_excuse_id.values()),
        starts_on=starts_on,
        ends_on=ends_on,
    )
    if full_name:
        raise ExcuseOverlapError(full_name=full_name)


async def create_excuses(context: Context, body: ExcuseCreate) -> None:
    context.require_permission(Permission.RECORD_ATTENDANCE)
    student_id_by_excuse_id = {uuid5(body.id, str(item)): item for item in body.student_ids}
    await check_dates(context, student_id_by_excuse_id, body.starts_on, body.ends_on)
    await run_sql(
        context.session,
        queries.INSERT_EXCUSES,
        ids=list(student_id_by_excuse_id),
        student_ids=list(student_id_by_excuse_id.values()),
        school_id=context.user.school_id,
        user_id=context.user.id,
        **body.model_dump(include={"starts_on", "ends_on", "reason"}),
    )


async def change_end_date(context: Context, excuse_id: UUID, ends_on: date) -> None:
    excuse = await get_mark(context, excuse_id, EntryOrigin.EXCUSE)
    await check_dates(context, {excuse_id: excuse.student_id}, excuse.starts_on, ends_on)
    await update_record(context.session, AdminMark, excuse_id, {"ends_on": ends_on})


async def list_excuses(context: Context, is_finished: bool, page: PageRequest) -> Page[Excuse]:
    context.require_permission(Permission.RECORD_ATTENDANCE)
    rows = await run_sql(
        context.session,
        queries.LIST_EXCUSES,
        is_finished=is_finished,
        today=context.today,
        offset=page.offset,
        limit=page.fetch_limit,
    )
    return page.build_page([Excuse.model_validate(row) for row in rows])
