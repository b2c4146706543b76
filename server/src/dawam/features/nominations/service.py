from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.live import publish_topics
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import delete_record, fetch_value, insert_record, run_sql, update_record
from dawam.features.nominations import notifications, queries
from dawam.features.nominations.errors import NominationReviewedError
from dawam.features.nominations.models import GiftedNomination, NominationState
from dawam.features.nominations.schemas import (
    Nomination,
    NominationCreate,
    NominationReview,
    NominationUpdate,
)
from dawam.features.notifications.sending import Params, notify_permission_holders, notify_staff

DECISION_KINDS = {
    NominationState.ACCEPTED: notifications.NOMINATION_ACCEPTED,
    NominationState.DECLINED: notifications.NOMINATION_DECLINED,
}


def build_notification_params(nomination: Nomination) -> Params:
    return {
        "nomination_id": nomination.id,
        "student_name": nomination.student.full_name,
        "teacher_name": nomination.teacher_name,
    }


async def publish_change(context: Context, teacher_id: UUID) -> None:
    await publish_topics(
        context, "nominations", permission=Permission.REVIEW_NOMINATIONS, staff_ids=[teacher_id]
    )


async def list_nominations(context: Context, page: PageRequest) -> Page[Nomination]:
    rows = await run_sql(
        context.session,
        queries.LIST_NOMINATIONS,
        today=context.today,
        offset=page.offset,
        limit=page.fetch_limit,
    )
    return page.build_page([Nomination.model_validate(row) for row in rows])


async def get_nomination(context: Context, nomination_id: UUID) -> Nomination:
    rows = await run_sql(
        context.session, queries.GET_NOMINATION, id=nomination_id, today=context.today
    )
    if not rows:
        raise NotFoundError(f"Nomination {nomination_id} does not exist or is not readable.")
    return Nomination.model_validate(rows[0])


async def check_pending(context: Context, nomination_id: UUID) -> None:
    if (await get_nomination(context, nomination_id)).state is not NominationState.SUBMITTED:
        raise NominationReviewedError


async def create_nomination(context: Context, body: NominationCreate) -> Nomination:
    user = context.user
    record = GiftedNomination(
        school_id=user.school_id, teacher_id=user.id, created_at=context.now, **body.model_dump()
    )
    _, is_created = await insert_record(context.session, record)
    nomination = await get_nomination(context, body.id)
    if is_created:
        await notify_permission_holders(
            context,
            Permission.REVIEW_NOMINATIONS,
            notifications.NOMINATION_SUBMITTED,
            build_notification_params(nomination),
        )
        await publish_change(context, user.id)
    return nomination


async def update_nomination(context: Context, nomination_id: UUID, body: NominationUpdate) -> None:
    await check_pending(context, nomination_id)
    await update_record(context.session, GiftedNomination, nomination_id, body.model_dump())
    await publish_change(context, context.user.id)


async def withdraw_nomination(context: Context, nomination_id: UUID) -> None:
    await check_pending(context, nomination_id)
    await delete_record(context.session, GiftedNomination, nomination_id)
    await publish_change(context, context.user.id)


async def review_nomination(context: Context, nomination_id: UUID, body: NominationReview) -> None:
    is_changed = await fetch_value(
        context.session, queries.REVIEW_NOMINATION, id=nomination_id, **body.model_dump()
    )
    nomination = await get_nomination(context, nomination_id)
    if is_changed:
        params = build_notification_params(nomination)
        await notify_staff(
            context, [nomination.teacher_id], DECISION_KINDS[nomination.state], params
        )
        await publish_change(context, nomination.teacher_id)
    elif (nomination.state, nomination.review_note) != (body.state, body.note):
        raise NominationReviewedError
