from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.queries import delete_record, get_record
from dawam.features.attendance.models import AdminMark
from dawam.features.sheets.models import EntryOrigin


async def get_mark(context: Context, mark_id: UUID, origin: EntryOrigin) -> AdminMark:
    context.require_permission(Permission.RECORD_ATTENDANCE)
    mark = await get_record(context.session, AdminMark, mark_id)
    if mark.origin != origin:
        raise NotFoundError(f"Mark {mark_id} has origin {mark.origin}, not {origin}.")
    return mark


async def cancel_mark(context: Context, mark_id: UUID, origin: EntryOrigin) -> None:
    """Delete the mark, which restores the entries that it replaced."""
    await get_mark(context, mark_id, origin)
    await delete_record(context.session, AdminMark, mark_id)
