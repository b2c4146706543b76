from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.nominations import service
from dawam.features.nominations.schemas import (
    Nomination,
    NominationCreate,
    NominationReview,
    NominationUpdate,
)

router = APIRouter(prefix="/gifted-nominations", tags=["nominations"])


@router.get("")
async def list_nominations(context: ContextDep, page: PageDep) -> Page[Nomination]:
    """List the user's own nominations, or all of them for a reviewer. Pending ones come first."""
    return await service.list_nominations(context, page)


@router.post("", status_code=201)
async def create_nomination(context: ContextDep, body: NominationCreate) -> Nomination:
    return await service.create_nomination(context, body)


@router.get("/{nomination_id}")
async def get_nomination(context: ContextDep, nomination_id: UUID) -> Nomination:
    return await service.get_nomination(context, nomination_id)


@router.put("/{nomination_id}", status_code=204)
async def update_nomination(
    context: ContextDep, nomination_id: UUID, body: NominationUpdate
) -> None:
    await service.update_nomination(context, nomination_id, body)


@router.delete("/{nomination_id}", status_code=204)
async def withdraw_nomination(context: ContextDep, nomination_id: UUID) -> None:
    await service.withdraw_nomination(context, nomination_id)


@router.post("/{nomination_id}/review", status_code=204)
async def review_nomination(
    context: ContextDep, nomination_id: UUID, body: NominationReview
) -> None:
    """Accept or decline, and notify the teacher. Repeating the same decision changes nothing."""
    await service.review_nomination(context, nomination_id, body)
