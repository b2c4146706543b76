from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.features.self_evaluation import framework, service
from dawam.features.self_evaluation.schemas import (
    CriterionRatingUpdate,
    FrameworkItemInput,
    SelfEvaluation,
)

router = APIRouter(prefix="/self-evaluations", tags=["self-evaluation"])


@router.get("")
async def get_self_evaluation(context: ContextDep, year_id: UUID | None = None) -> SelfEvaluation:
    """The default year is the last one that has started."""
    return await service.get_self_evaluation(context, year_id)


@router.patch("/{year_id}/criteria/{criterion_id}", status_code=204)
async def update_criterion_rating(
    context: ContextDep, year_id: UUID, criterion_id: UUID, body: CriterionRatingUpdate
) -> None:
    await service.update_rating(context, year_id, criterion_id, body)


@router.put("/{year_id}/criteria/{criterion_id}/photos/{key}", status_code=204)
async def attach_evidence_photo(
    context: ContextDep, year_id: UUID, criterion_id: UUID, key: UUID
) -> None:
    """`key` is the caller's own upload. A criterion takes up to 12 photos a year."""
    await service.attach_photo(context, year_id, criterion_id, key)


@router.delete("/photos/{key}", status_code=204)
async def delete_evidence_photo(context: ContextDep, key: UUID) -> None:
    await service.delete_photo(context, key)


@router.put("/framework/{item_id}", status_code=204)
async def save_framework_item(context: ContextDep, item_id: UUID, body: FrameworkItemInput) -> None:
    """Add an item from the current year on, or reword a stored one in every year."""
    await framework.save_item(context, item_id, body)


@router.delete("/framework/{item_id}", status_code=204)
async def remove_framework_item(context: ContextDep, item_id: UUID) -> None:
    """Remove the item and its children from the current year on. Earlier years keep them."""
    await framework.remove_item(context, item_id)
