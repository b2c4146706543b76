from uuid import UUID

from dawam.core.context import Context
from dawam.core.errors import NotFoundError
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import run_sql
from dawam.features.notifications.sending import notify_staff
from dawam.features.school_life import queries
from dawam.features.school_life.models import Recognition, RecognitionAudience
from dawam.features.school_life.notifications import RECOGNITION_RECEIVED
from dawam.features.school_life.records import save_record
from dawam.features.school_life.schemas import RecognitionDetail, RecognitionInput


async def list_recognitions(
    context: Context,
    page: PageRequest,
    *,
    audience: RecognitionAudience | None = None,
    recognition_id: UUID | None = None,
) -> Page[RecognitionDetail]:
    rows = await run_sql(
        context.session,
        queries.LIST_RECOGNITIONS,
        recognition_id=recognition_id,
        audience=audience and audience.value,
        limit=page.fetch_limit,
        offset=page.offset,
    )
    return page.build_page([RecognitionDetail.model_validate(row) for row in rows])


async def get_recognition(context: Context, recognition_id: UUID) -> RecognitionDetail:
    page = await list_recognitions(context, PageRequest(0, 1), recognition_id=recognition_id)
    if not page.items:
        raise NotFoundError(f"Recognition {recognition_id} does not exist or is not readable.")
    return page.items[0]


async def save_recognition(context: Context, recognition_id: UUID, body: RecognitionInput) -> None:
    """Store the recognition, and notify the staff members whom this call adds to it."""
    await save_record(context, Recognition, recognition_id, body)
    is_for_staff = body.audience is RecognitionAudience.STAFF
    added_rows = await run_sql(
        context.session,
        queries.REPLACE_RECIPIENTS,
        school_id=context.user.school_id,
        recognition_id=recognition_id,
        student_ids=[] if is_for_staff else list(body.recipient_ids),
        staff_ids=list(body.recipient_ids) if is_for_staff else [],
    )
    if staff_ids := [row.staff_id for row in added_rows if row.staff_id]:
        params = {"recognition_id": recognition_id, "title": body.title}
        await notify_staff(context, staff_ids, RECOGNITION_RECEIVED, params)
