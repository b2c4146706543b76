from uuid import UUID

from sqlmodel import col, select

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.live import publish_topics
from dawam.core.models import SchoolRecord
from dawam.core.queries import delete_record, get_record, insert_record, run_sql, update_record
from dawam.features.calendar.years import select_year
from dawam.features.plan.errors import IndicatorComputedError, IndicatorValueInFutureError
from dawam.features.plan.measurement import measure_indicators
from dawam.features.plan.models import Indicator, IndicatorSource, IndicatorValue, PlanGoal
from dawam.features.plan.progress import average_progress
from dawam.features.plan.queries import COPY_GOALS, GET_INDICATOR, LIST_INDICATORS
from dawam.features.plan.schemas import (
    GoalInput,
    GoalProgress,
    IndicatorDetail,
    IndicatorInput,
    IndicatorProgress,
    IndicatorValueInput,
    PlanProgress,
)


def describe_goal(goal: PlanGoal, plan_indicators: list[IndicatorProgress]) -> GoalProgress:
    indicators = [indicator for indicator in plan_indicators if indicator.goal_id == goal.id]
    percent = average_progress(indicator.progress_percent for indicator in indicators)
    return GoalProgress(
        id=goal.id, title=goal.title, progress_percent=percent, indicators=indicators
    )


async def get_plan_progress(context: Context, year_id: UUID | None) -> PlanProgress:
    context.require_permission(Permission.READ_PLAN)
    selection = await select_year(context, year_id)
    year, previous_year = selection.year, selection.previous_year
    year_ids = [year.id, previous_year.id] if previous_year else [year.id]
    statement = (
        select(PlanGoal)
        .where(col(PlanGoal.academic_year_id).in_(year_ids))
        .order_by(col(PlanGoal.created_at), col(PlanGoal.id))
    )
    stored_goals = (await context.session.exec(statement)).all()
    year_goals = [goal for goal in stored_goals if goal.academic_year_id == year.id]
    previous_goal_ids = {goal.id for goal in stored_goals if goal.academic_year_id != year.id}

    rows = await run_sql(context.session, LIST_INDICATORS, year_id=year.id)
    indicators = await measure_indicators(context, year.id, rows)
    goals = [describe_goal(goal, indicators) for goal in year_goals]
    return PlanProgress(
        year=year,
        progress_percent=average_progress(goal.progress_percent for goal in goals),
        copyable_goal_count=len(previous_goal_ids - {goal.copied_from_id for goal in year_goals}),
        goals=goals,
    )


async def get_indicator(context: Context, indicator_id: UUID) -> IndicatorDetail:
    context.require_permission(Permission.READ_PLAN)
    rows = await run_sql(context.session, GET_INDICATOR, indicator_id=indicator_id)
    if not rows:
        raise NotFoundError(f"Indicator {indicator_id} does not exist.")
    [indicator] = await measure_indicators(context, rows[0].academic_year_id, rows)
    return IndicatorDetail(**dict(indicator), goal_title=rows[0].goal_title)


async def publish_plan_change(context: Context) -> None:
    await publish_topics(context, "plan", permission=Permission.READ_PLAN)


async def save_plan_record(
    context: Context, record: SchoolRecord, editable_fields: set[str]
) -> None:
    """Insert `record`, or update `editable_fields` if its client-chosen id is stored."""
    context.require_permission(Permission.MANAGE_PLAN)
    _, is_created = await insert_record(context.session, record)
    if not is_created:
        values = record.model_dump(include=editable_fields)
        await update_record(context.session, type(record), record.id, values)
    await publish_plan_change(context)


async def delete_plan_record(context: Context, model: type[SchoolRecord], record_id: UUID) -> None:
    context.require_permission(Permission.MANAGE_PLAN)
    await delete_record(context.session, model, record_id)
    await publish_plan_change(context)


async def save_goal(context: Context, goal_id: UUID, goal: GoalInput) -> None:
    record = PlanGoal(
        id=goal_id, school_id=context.user.school_id, created_at=context.now, **dict(goal)
    )
    await save_plan_record(context, record, {"title"})


async def copy_previous_goals(context: Context, year_id: UUID) -> None:
    context.require_permission(Permission.MANAGE_PLAN)
    previous_year = (await select_year(context, year_id)).previous_year
    if previous_year is None:
        raise NotFoundError(f"AcademicYear {year_id} has no previous year.")
    await run_sql(context.session, COPY_GOALS, year_id=year_id, previous_year_id=previous_year.id)
    await publish_plan_change(context)


async def save_indicator(context: Context, indicator_id: UUID, indicator: IndicatorInput) -> None:
    record = Indicator(
        id=indicator_id, school_id=context.user.school_id, created_at=context.now, **dict(indicator)
    )
    await save_plan_record(context, record, set(IndicatorInput.model_fields))


async def save_value(
    context: Context, indicator_id: UUID, value_id: UUID, value: IndicatorValueInput
) -> None:
    context.require_permission(Permission.MANAGE_PLAN)
    indicator = await get_record(context.session, Indicator, indicator_id)
    if indicator.source is not IndicatorSource.MANUAL:
        raise IndicatorComputedError
    if value.measured_on > context.today:
        raise IndicatorValueInFutureError
    record = IndicatorValue(
        id=value_id, school_id=context.user.school_id, indicator_id=indicator_id, **dict(value)
    )
    await save_plan_record(context, record, set(IndicatorValueInput.model_fields))
