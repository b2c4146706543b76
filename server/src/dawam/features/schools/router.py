from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.schools import service
from dawam.features.schools.schemas import Colleague, Profile, ProfileUpdate

router = APIRouter(tags=["schools"])


@router.get("/me")
async def get_profile(context: ContextDep) -> Profile:
    return await service.get_profile(context)


@router.patch("/me")
async def update_profile(context: ContextDep, body: ProfileUpdate) -> Profile:
    await service.set_language(context, body.language)
    return await service.get_profile(context)


@router.get("/colleagues")
async def list_colleagues(context: ContextDep, page: PageDep) -> Page[Colleague]:
    """Names and roles of the active staff, which every member may read."""
    return await service.list_colleagues(context, page)
