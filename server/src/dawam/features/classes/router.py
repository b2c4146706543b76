from itertools import product
from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep

# Only the database raises these errors; importing them registers their codes.
from dawam.features.classes import errors, service  # noqa: F401
from dawam.features.classes.schemas import ClassBatch, ClassName, ClassSummary, ClassUpdate

router = APIRouter(prefix="/classes", tags=["classes"])


@router.get("")
async def list_classes(context: ContextDep, page: PageDep) -> Page[ClassSummary]:
    return await service.list_classes(context, page)


@router.post("", status_code=204)
async def create_classes(context: ContextDep, body: ClassBatch) -> None:
    await service.create_classes(context, list(product(body.grades, body.sections)))


@router.put("/{class_id}")
async def rename_class(context: ContextDep, class_id: UUID, body: ClassUpdate) -> ClassName:
    return await service.update_class(context, class_id, **body.model_dump())


@router.post("/{class_id}/archive")
async def archive_class(context: ContextDep, class_id: UUID) -> ClassName:
    """Hide a class that has no students or lessons left. Its history stays."""
    return await service.update_class(context, class_id, archived=True)
