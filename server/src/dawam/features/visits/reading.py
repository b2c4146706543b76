from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.errors import NotFoundError
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import run_sql
from dawam.features.visits import queries
from dawam.features.visits.models import VisitState
from dawam.features.visits.schemas import VisitCoverage, VisitDetail, VisitSummary


async def run_query(context: Context, sql: str, **parameters: object) -> Sequence[Row[Any]]:
    user = context.user
    shared_parameters = {"school_id": user.school_id, "user_id": user.id, "today": context.today}
    return await run_sql(context.session, sql, **shared_parameters, **parameters)


async def get_visit(context: Context, visit_id: UUID) -> VisitDetail:
    rows = await run_query(context, queries.GET_VISIT, visit_id=visit_id)
    if not rows:
        raise NotFoundError(f"Visit {visit_id} does not exist or is not readable.")
    return VisitDetail.model_validate(rows[0])


async def list_visits(context: Context, state: VisitState, page: PageRequest) -> Page[VisitSummary]:
    rows = await run_query(
        context, queries.LIST_VISITS, state=state.value, limit=page.fetch_limit, offset=page.offset
    )
    return page.build_page([VisitSummary.model_validate(row) for row in rows])


async def list_own_visits(context: Context, from_date: date, to_date: date) -> list[VisitSummary]:
    """Return the visits that the user makes, and the completed visits to their lessons."""
    rows = await run_query(context, queries.LIST_OWN_VISITS, from_date=from_date, to_date=to_date)
    return [VisitSummary.model_validate(row) for row in rows]


async def get_coverage(context: Context) -> VisitCoverage:
    context.require_permission(Permission.MANAGE_VISITS)
    rows = await run_query(context, queries.GET_COVERAGE)
    return VisitCoverage.model_validate(rows[0])
