from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.features.calendar.years import select_year
from dawam.features.self_evaluation.errors import EvidencePhotoLimitError
from dawam.features.self_evaluation.framework import (
    find_item,
    list_items,
    publish_evaluation_change,
)
from dawam.features.self_evaluation.models import CriterionRating, EvidencePhoto, FrameworkLevel
from dawam.features.self_evaluation.schemas import (
    CriterionRatingUpdate,
    EvaluatedCriterion,
    EvaluatedDomain,
    SelfEvaluation,
)
from dawam.features.self_evaluation.tree import YearComparison, YearFramework

MAX_PHOTO_COUNT = 12
WEAKEST_CRITERION_COUNT = 5


def list_weakest_criteria(domains: list[EvaluatedDomain]) -> list[EvaluatedCriterion]:
    criteria = [
        criterion
        for rating in (1, 2, 3)
        for domain in domains
        for standard in domain.standards
        for criterion in standard.criteria
        if criterion.rating == rating
    ]
    return criteria[:WEAKEST_CRITERION_COUNT]


async def list_photos(context: Context, year_id: UUID) -> list[EvidencePhoto]:
    statement = (
        select(EvidencePhoto)
        .where(EvidencePhoto.academic_year_id == year_id)
        .order_by(col(EvidencePhoto.created_at), col(EvidencePhoto.media_key))
    )
    return list(await context.session.exec(statement))


async def get_self_evaluation(context: Context, year_id: UUID | None) -> SelfEvaluation:
    context.require_permission(Permission.READ_PLAN)
    selection = await select_year(context, year_id)
    years = [*selection.earlier_years, selection.year]
    items = await list_items(context)
    statement = select(CriterionRating).where(
        col(CriterionRating.academic_year_id).in_([year.id for year in years[-2:]])
    )
    ratings = (await context.session.exec(statement)).all()
    comparison = YearComparison(
        current=YearFramework(years, items, ratings),
        previous=YearFramework(selection.earlier_years, items, ratings),
        photos=await list_photos(context, selection.year.id),
    )
    domains = comparison.list_domains()
    return SelfEvaluation(
        **comparison.summarise_ratings(None),
        year=selection.year,
        previous_year=selection.previous_year,
        domains=domains,
        weakest_criteria=list_weakest_criteria(domains),
    )


async def check_criterion_writable(context: Context, year_id: UUID, criterion_id: UUID) -> None:
    context.require_permission(Permission.MANAGE_PLAN)
    item = find_item(await list_items(context), await select_year(context, year_id), criterion_id)
    if item.level is not FrameworkLevel.CRITERION:
        raise NotFoundError(f"FrameworkItem {criterion_id} is a {item.level}, not a criterion.")


async def update_rating(
    context: Context, year_id: UUID, criterion_id: UUID, update: CriterionRatingUpdate
) -> None:
    await check_criterion_writable(context, year_id, criterion_id)
    key = {"academic_year_id": year_id, "criterion_id": criterion_id}
    values = {"school_id": context.user.school_id, **update.model_dump(exclude_unset=True)}
    statement = insert(CriterionRating).values(key | values)
    await context.session.exec(statement.on_conflict_do_update(index_elements=key, set_=values))
    await publish_evaluation_change(context)


async def attach_photo(context: Context, year_id: UUID, criterion_id: UUID, key: UUID) -> None:
    await check_criterion_writable(context, year_id, criterion_id)
    photos = await list_photos(context, year_id)
    stored_keys = [photo.media_key for photo in photos if photo.criterion_id == criterion_id]
    if key in stored_keys:
        return
    if len(stored_keys) >= MAX_PHOTO_COUNT:
        raise EvidencePhotoLimitError
    context.session.add(
        EvidencePhoto(
            media_key=key,
            school_id=context.user.school_id,
            academic_year_id=year_id,
            criterion_id=criterion_id,
            created_at=context.now,
        )
    )
    await publish_evaluation_change(context)


async def delete_photo(context: Context, key: UUID) -> None:
    context.require_permission(Permission.MANAGE_PLAN)
    await context.session.exec(delete(EvidencePhoto).where(col(EvidencePhoto.media_key) == key))
    await publish_evaluation_change(context)
