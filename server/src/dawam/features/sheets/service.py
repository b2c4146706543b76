from datetime import date, datetime

from pydantic_core import to_json

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.queries import fetch_value, run_sql
from dawam.core.schemas import check_date_range
from dawam.features.sheets import queries
from dawam.features.sheets.edits import choose_source, merge_edits
from dawam.features.sheets.keys import SheetKey
from dawam.features.sheets.models import EntrySource
from dawam.features.sheets.schemas import EntryEdit, Sheet

MAX_PREFETCH_DAY_COUNT = 14


async def fetch_sheet(context: Context, sql: str, key: SheetKey) -> Sheet:
    return Sheet.model_validate_json(await fetch_value(context.session, sql, **key._asdict()))


async def get_sheet(context: Context, key: SheetKey) -> Sheet:
    return await fetch_sheet(context, queries.GET_SHEET, key)


async def list_own_sheets(context: Context, from_date: date, to_date: date) -> list[Sheet]:
    check_date_range(from_date, to_date, MAX_PREFETCH_DAY_COUNT)
    rows = await run_sql(
        context.session,
        queries.LIST_OWN_SHEETS,
        school_id=context.user.school_id,
        from_date=from_date,
        to_date=to_date,
    )
    return [Sheet.model_validate_json(row[0]) for row in rows]


async def save_entries(context: Context, key: SheetKey, edits: list[EntryEdit]) -> Sheet:
    sheet = await fetch_sheet(context, queries.LOCK_SHEET, key)
    is_admin = context.has_permission(Permission.RECORD_ATTENDANCE)
    rows = merge_edits(sheet, edits, context.now, is_admin)
    await run_sql(
        context.session,
        queries.SAVE_ENTRIES,
        rows=to_json(rows).decode(),
        school_id=context.user.school_id,
        user_id=context.user.id,
        **key._asdict(),
    )
    if any(row["source"] == EntrySource.TEACHER for row in rows):
        return await fetch_sheet(context, queries.RECORD_ROSTER, key)
    return await get_sheet(context, key)


async def submit_sheet(context: Context, key: SheetKey, client_time: datetime) -> Sheet:
    sheet = await fetch_sheet(context, queries.LOCK_SHEET, key)
    if sheet.submitted_at is not None:
        return sheet
    submitted_at = min(client_time, context.now)
    is_admin = context.has_permission(Permission.RECORD_ATTENDANCE)
    choose_source(sheet, submitted_at, context.now, is_admin)
    await run_sql(context.session, queries.RECORD_ROSTER, **key._asdict())
    await run_sql(context.session, queries.SUBMIT_SHEET, submitted_at=submitted_at, **key._asdict())
    return await get_sheet(context, key)
