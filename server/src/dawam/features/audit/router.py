from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.audit import service
from dawam.features.audit.schemas import AuditCategory, AuditEntry

router = APIRouter(tags=["audit"])


@router.get("/audit-events")
async def list_audit_events(
    context: ContextDep, page: PageDep, category: AuditCategory | None = None
) -> Page[AuditEntry]:
    """Newest first."""
    return await service.list_events(context, category, page)
