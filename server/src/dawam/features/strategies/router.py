from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.core.pagination import Page, PageDep
from dawam.features.strategies import service
from dawam.features.strategies.schemas import (
    StrategyLogCreate,
    StrategyLogEntry,
    StrategyLogUpdate,
    StrategyUsage,
)

router = APIRouter(prefix="/strategy-logs", tags=["strategies"])


@router.get("")
async def list_strategy_logs(
    context: ContextDep, page: PageDep, teacher_id: UUID | None = None
) -> Page[StrategyLogEntry]:
    """List the entries that the user may read, latest first."""
    return await service.list_logs(context, teacher_id, page)


@router.get("/usage")
async def list_strategy_usage(
    context: ContextDep, teacher_id: UUID | None = None
) -> list[StrategyUsage]:
    """List the 50 strategies most used this term."""
    return await service.list_usage(context, teacher_id)


@router.post("", status_code=204)
async def create_strategy_log(context: ContextDep, body: StrategyLogCreate) -> None:
    await service.create_log(context, body)


@router.put("/{log_id}", status_code=204)
async def update_strategy_log(context: ContextDep, log_id: UUID, body: StrategyLogUpdate) -> None:
    await service.update_log(context, log_id, body)


@router.delete("/{log_id}", status_code=204)
async def delete_strategy_log(context: ContextDep, log_id: UUID) -> None:
    await service.delete_log(context, log_id)
