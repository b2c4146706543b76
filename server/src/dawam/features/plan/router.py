"""A PUT creates or updates the record with the client-chosen id, so a retry is harmless."""

from uuid import UUID

from fastapi import APIRouter

from dawam.core.dependencies import ContextDep
from dawam.features.plan import service
from dawam.features.plan.models import Indicator, IndicatorValue, PlanGoal
from dawam.features.plan.schemas import (
    GoalCopyRequest,
    GoalInput,
    IndicatorDetail,
    IndicatorInput,
    IndicatorProgress,
    IndicatorValueInput,
    PlanProgress,
)

router = APIRouter(tags=["plan"])


@router.get("/plan")
async def get_plan_progress(context: ContextDep, year_id: UUID | None = None) -> PlanProgress:
    """The default year is the last one that has started."""
    return await service.get_plan_progress(context, year_id)


@router.post("/plan/copy", status_code=204)
async def copy_previous_goals(context: ContextDep, body: GoalCopyRequest) -> None:
    """Copy the goals and their indicators, without values. A goal is copied at most once."""
    await service.copy_previous_goals(context, body.academic_year_id)


@router.put("/plan/goals/{goal_id}", status_code=204)
async def save_plan_goal(context: ContextDep, goal_id: UUID, body: GoalInput) -> None:
    """A stored goal keeps its year."""
    await service.save_goal(context, goal_id, body)


@router.delete("/plan/goals/{goal_id}", status_code=204)
async def delete_plan_goal(context: ContextDep, goal_id: UUID) -> None:
    """Also deletes the goal's indicators and their values."""
    await service.delete_plan_record(context, PlanGoal, goal_id)


@router.get("/indicators")
async def list_indicators(
    context: ContextDep, year_id: UUID | None = None
) -> list[IndicatorProgress]:
    plan = await service.get_plan_progress(context, year_id)
    return [indicator for goal in plan.goals for indicator in goal.indicators]


@router.get("/indicators/{indicator_id}")
async def get_indicator(context: ContextDep, indicator_id: UUID) -> IndicatorDetail:
    return await service.get_indicator(context, indicator_id)


@router.put("/indicators/{indicator_id}", status_code=204)
async def save_indicator(context: ContextDep, indicator_id: UUID, body: IndicatorInput) -> None:
    await service.save_indicator(context, indicator_id, body)


@router.delete("/indicators/{indicator_id}", status_code=204)
async def delete_indicator(context: ContextDep, indicator_id: UUID) -> None:
    await service.delete_plan_record(context, Indicator, indicator_id)


@router.put("/indicators/{indicator_id}/values/{value_id}", status_code=204)
async def save_indicator_value(
    context: ContextDep, indicator_id: UUID, value_id: UUID, body: IndicatorValueInput
) -> None:
    await service.save_value(context, indicator_id, value_id, body)


@router.delete("/indicator-values/{value_id}", status_code=204)
async def delete_indicator_value(context: ContextDep, value_id: UUID) -> None:
    await service.delete_plan_record(context, IndicatorValue, value_id)
