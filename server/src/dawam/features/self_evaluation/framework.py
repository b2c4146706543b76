"""Edits to the framework. An addition or removal applies from the current year on."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import InvalidRequestError, NotFoundError
from dawam.core.live import publish_topics
from dawam.core.queries import get_record, insert_record, update_record
from dawam.features.calendar.years import YearSelection, select_year
from dawam.features.self_evaluation.models import FrameworkItem, FrameworkLevel
from dawam.features.self_evaluation.schemas import FrameworkItemInput
from dawam.features.self_evaluation.tree import YearFramework

CHILD_LEVELS = {
    FrameworkLevel.DOMAIN: FrameworkLevel.STANDARD,
    FrameworkLevel.STANDARD: FrameworkLevel.CRITERION,
}


async def publish_evaluation_change(context: Context) -> None:
    await publish_topics(context, "selfEvaluation", permission=Permission.READ_PLAN)


async def list_items(context: Context) -> Sequence[FrameworkItem]:
    statement = select(FrameworkItem).order_by(col(FrameworkItem.position), col(FrameworkItem.id))
    return (await context.session.exec(statement)).all()


def find_item(
    items: Sequence[FrameworkItem], selection: YearSelection, item_id: UUID
) -> FrameworkItem:
    framework = YearFramework([*selection.earlier_years, selection.year], items, [])
    for item in framework.iterate_descendants(None):
        if item.id == item_id:
            return item
    raise NotFoundError(f"FrameworkItem {item_id} does not apply in year {selection.year.id}.")


async def save_item(context: Context, item_id: UUID, item: FrameworkItemInput) -> None:
    context.require_permission(Permission.MANAGE_PLAN)
    selection = await select_year(context)
    items = await list_items(context)
    level = FrameworkLevel.DOMAIN
    if item.parent_id:
        parent = find_item(items, selection, item.parent_id)
        if parent.level not in CHILD_LEVELS:
            raise InvalidRequestError("parent_id must be a domain or a standard.")
        level = CHILD_LEVELS[parent.level]
    record = FrameworkItem(
        id=item_id,
        school_id=context.user.school_id,
        level=level,
        position=items[-1].position + 1 if items else 1,
        added_year_id=selection.year.id,
        **dict(item),
    )
    _, is_created = await insert_record(context.session, record)
    if not is_created:
        titles = item.model_dump(exclude={"parent_id"})
        await update_record(context.session, FrameworkItem, item_id, titles)
    await publish_evaluation_change(context)


async def remove_item(context: Context, item_id: UUID) -> None:
    context.require_permission(Permission.MANAGE_PLAN)
    item = await get_record(context.session, FrameworkItem, item_id)
    if item.removed_year_id is None:
        values = {"removed_year_id": (await select_year(context)).year.id}
        await update_record(context.session, FrameworkItem, item_id, values)
        await publish_evaluation_change(context)
