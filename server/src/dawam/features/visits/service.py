from typing import Any
from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.live import publish_topics
from dawam.core.queries import delete_record, insert_record, update_record
from dawam.features.notifications.sending import notify_staff
from dawam.features.timetable.service import resolve_lessons
from dawam.features.visits.errors import (
    VisitIncompleteError,
    VisitInFutureError,
    VisitLessonUnavailableError,
)
from dawam.features.visits.models import Visit, VisitState
from dawam.features.visits.notifications import VISIT_COMPLETED
from dawam.features.visits.rubric import get_rubric
from dawam.features.visits.schemas import (
    Rubric,
    VisitCreate,
    VisitEdits,
    VisitLessonInput,
    compute_average,
)


async def publish_visit_change(context: Context, visit: Visit) -> None:
    """Publish to the managers, and to the teacher only if `visit` is done."""
    teacher_ids = [visit.teacher_id] if visit.state is VisitState.DONE else None
    await publish_topics(
        context, "visits", "agenda", permission=Permission.MANAGE_VISITS, staff_ids=teacher_ids
    )


async def lock_visit(context: Context, visit_id: UUID) -> Visit:
    context.require_permission(Permission.MANAGE_VISITS)
    visit = await context.session.get(Visit, visit_id, with_for_update=True)
    if visit is None:
        raise NotFoundError(f"Visit {visit_id} does not exist or is not writable.")
    return visit


async def find_lesson_columns(
    context: Context, teacher_id: UUID, body: VisitLessonInput
) -> dict[str, Any]:
    """Return the columns that a visit copies from its lesson. A joint lesson gives one class."""
    for lesson in await resolve_lessons(context, body.date, body.date, teacher_id=teacher_id):
        if lesson.period_index == body.period_index and lesson.cover is None:
            return {
                "date": lesson.date,
                "period_index": lesson.period_index,
                "school_class": lesson.school_class.model_dump(mode="json"),
                "subject": lesson.subject,
            }
    raise VisitLessonUnavailableError


async def create_visit(context: Context, body: VisitCreate) -> None:
    rubric = await get_rubric(context)
    record = Visit(
        id=body.id,
        school_id=context.user.school_id,
        visitor_id=context.user.id,
        teacher_id=body.teacher_id,
        rubric=rubric.model_dump()["sections"],
        **await find_lesson_columns(context, body.teacher_id, body),
    )
    visit, _ = await insert_record(context.session, record)
    await publish_visit_change(context, visit)


async def reschedule_visit(context: Context, visit_id: UUID, body: VisitLessonInput) -> None:
    visit = await lock_visit(context, visit_id)
    values = await find_lesson_columns(context, visit.teacher_id, body)
    await update_record(context.session, Visit, visit_id, values)
    await publish_visit_change(context, visit)


async def save_edits(context: Context, visit_id: UUID, edits: VisitEdits) -> None:
    """Ignores ratings of items that a rubric edit has removed, so that the rest is still saved."""
    visit = await lock_visit(context, visit_id)
    item_ids = Rubric(sections=visit.rubric).item_ids
    ratings = visit.ratings | (edits.ratings or {})
    values = edits.model_dump(exclude_none=True)
    values["ratings"] = {item_id: ratings[item_id] for item_id in item_ids if item_id in ratings}
    await update_record(context.session, Visit, visit_id, values)


async def complete_visit(context: Context, visit_id: UUID) -> None:
    visit = await lock_visit(context, visit_id)
    if visit.state is VisitState.DONE:
        return
    if visit.date > context.today:
        raise VisitInFutureError
    has_unrated_items = set(Rubric(sections=visit.rubric).item_ids) - set(visit.ratings)
    if has_unrated_items or compute_average(visit.ratings.values()) is None:
        raise VisitIncompleteError
    visit.state = VisitState.DONE
    params = {"visit_id": visit.id, "date": visit.date, "period_index": visit.period_index}
    await notify_staff(context, [visit.teacher_id], VISIT_COMPLETED, params)
    await publish_visit_change(context, visit)
    await publish_topics(context, "plan", permission=Permission.READ_PLAN)


async def delete_visit(context: Context, visit_id: UUID) -> None:
    await publish_visit_change(context, await lock_visit(context, visit_id))
    await delete_record(context.session, Visit, visit_id)
