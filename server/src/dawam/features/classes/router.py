from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.classes import service
from dawam.features.classes.schemas import ClassSummary

router = APIRouter(prefix="/classes", tags=["classes"])


@router.get("")
async def list_classes(context: ContextDep, page: PageDep) -> Page[ClassSummary]:
    return await service.list_classes(context, page)
