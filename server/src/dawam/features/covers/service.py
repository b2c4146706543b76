from datetime import date
from uuid import UUID

from pydantic_core import to_json

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.live import publish_topics
from dawam.core.queries import fetch_value, run_sql
from dawam.features.covers import planning, queries
from dawam.features.covers.absences import begin_cover_change
from dawam.features.covers.errors import CoverChangedError
from dawam.features.covers.proposal import Teacher
from dawam.features.covers.schemas import (
    Cover,
    CoverCandidate,
    CoverChoices,
    CoverFairness,
    CoverInbox,
    CoverPlan,
    PlannedCover,
)


async def list_teachers(context: Context, day: date) -> list[Teacher]:
    rows = await run_sql(
        context.session, queries.LIST_TEACHERS, school_id=context.user.school_id, date=day
    )
    return [Teacher(**row._asdict()) for row in rows]


async def load_day(context: Context, day: date) -> planning.CoverDay:
    rows = await run_sql(
        context.session, queries.LIST_COVERS, school_id=context.user.school_id, date=day
    )
    return planning.CoverDay(
        covers={row.id: Cover.model_validate(row) for row in rows},
        teachers=await list_teachers(context, day),
        weekly_limit=await fetch_value(context.session, queries.GET_WEEKLY_LIMIT),
        now=context.now,
    )


async def get_plan(context: Context, request: CoverChoices) -> CoverPlan:
    context.require_permission(Permission.READ_COVERS)
    [summary] = await run_sql(
        context.session, queries.GET_DAY, school_id=context.user.school_id, date=request.date
    )
    day = await load_day(context, request.date)
    proposals = {}
    if context.has_permission(Permission.MANAGE_COVERS):
        proposals = planning.list_proposals(planning.create_draft(day, request.choices))
    covers = [
        PlannedCover(**dict(cover), proposal=proposals.get(cover.id))
        for cover in day.covers.values()
    ]
    return CoverPlan(date=request.date, covers=covers, **summary._asdict())


async def list_candidates(
    context: Context, cover_id: UUID, request: CoverChoices
) -> list[CoverCandidate]:
    context.require_permission(Permission.MANAGE_COVERS)
    day = await load_day(context, request.date)
    if cover_id not in day.covers:
        raise CoverChangedError
    draft = planning.create_draft(day, request.choices)
    return planning.list_candidates(draft, day.covers[cover_id])


async def confirm_choices(context: Context, request: CoverChoices) -> None:
    await begin_cover_change(context)
    changes = planning.check_choices(await load_day(context, request.date), request.choices)
    await run_sql(context.session, queries.SAVE_CHOICES, choices=to_json(changes).decode())


async def get_inbox(context: Context) -> CoverInbox:
    user = context.user
    parameters = {"school_id": user.school_id, "user_id": user.id, "date": context.today}
    [load] = await run_sql(context.session, queries.GET_OWN_LOAD, **parameters)
    covers = await run_sql(context.session, queries.LIST_OWN_COVERS, **parameters)
    return CoverInbox(covers=covers, **load._asdict())


async def acknowledge_cover(context: Context, cover_id: UUID) -> None:
    await run_sql(context.session, "SELECT app.acknowledge_cover(:id)", id=cover_id)


async def get_fairness(context: Context, day: date) -> CoverFairness:
    context.require_permission(Permission.READ_COVERS)
    teachers = [teacher for teacher in await list_teachers(context, day) if teacher.is_active]
    teachers.sort(key=lambda teacher: (-teacher.term_count, -teacher.week_count))
    weekly_limit = await fetch_value(context.session, queries.GET_WEEKLY_LIMIT)
    return CoverFairness(weekly_limit=weekly_limit, teachers=teachers)


async def set_weekly_limit(context: Context, weekly_limit: int) -> None:
    await begin_cover_change(context)
    await run_sql(
        context.session, "UPDATE school SET cover_weekly_limit = :limit", limit=weekly_limit
    )
    await publish_topics(context, "covers")
