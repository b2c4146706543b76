from datetime import date
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.live import publish_topics
from dawam.core.queries import delete_record, get_record, update_record
from dawam.features.counselling import cases
from dawam.features.counselling.errors import CaseClosedError, NoteInFutureError
from dawam.features.counselling.models import CaseNote, CaseNoteKind
from dawam.features.counselling.schemas import CaseNoteCreate, CaseNotePhotoUpdate, CaseNoteUpdate


def check_date(context: Context, note_date: date) -> None:
    if note_date > context.today:
        raise NoteInFutureError


async def publish_note(context: Context, *, is_confidential: bool) -> None:
    """A live update sent to colleagues would reveal that a confidential note exists."""
    if is_confidential:
        await publish_topics(context, "counselling", staff_ids=[context.user.id])
    else:
        await cases.publish_cases(context)


async def create_note(context: Context, case_id: UUID, body: CaseNoteCreate) -> None:
    case = await cases.lock_case(context, case_id)
    if case.closed_at:
        raise CaseClosedError
    check_date(context, body.date)
    values = body.model_dump(exclude={"follow_up_on"})
    await cases.insert_note(context, case, CaseNoteKind.FOLLOW_UP, values)
    await publish_note(context, is_confidential=body.is_confidential)
    if body.follow_up_on != case.follow_up_on:
        await cases.save_columns(context, case_id, {"follow_up_on": body.follow_up_on})


async def update_note(
    context: Context, note_id: UUID, body: CaseNoteUpdate | CaseNotePhotoUpdate
) -> None:
    context.require_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    if isinstance(body, CaseNoteUpdate):
        check_date(context, body.date)
    was_confidential = (await get_record(context.session, CaseNote, note_id)).is_confidential
    note = await update_record(context.session, CaseNote, note_id, body.model_dump())
    await publish_note(context, is_confidential=was_confidential and note.is_confidential)


async def delete_note(context: Context, note_id: UUID) -> None:
    context.require_permission(Permission.MANAGE_STUDENT_AFFAIRS)
    note = await get_record(context.session, CaseNote, note_id)
    await delete_record(context.session, CaseNote, note_id)
    await publish_note(context, is_confidential=note.is_confidential)
