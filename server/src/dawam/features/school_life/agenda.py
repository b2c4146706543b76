from datetime import date

from dawam.core.context import Context
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import run_sql
from dawam.core.schemas import check_date_range
from dawam.features.school_life import queries
from dawam.features.school_life.schemas import ActivityDetail, Agenda
from dawam.features.visits.reading import list_own_visits

MAX_DAY_COUNT = 62


async def list_activities(
    context: Context, page: PageRequest, *, is_past: bool
) -> Page[ActivityDetail]:
    rows = await run_sql(
        context.session,
        queries.LIST_ACTIVITIES,
        today=context.today,
        is_past=is_past,
        limit=page.fetch_limit,
        offset=page.offset,
    )
    return page.build_page([ActivityDetail.model_validate(row) for row in rows])


async def get_agenda(context: Context, from_date: date, to_date: date) -> Agenda:
    check_date_range(from_date, to_date, MAX_DAY_COUNT)
    dates = {"from_date": from_date, "to_date": to_date}
    return Agenda.model_validate(
        {
            "events": await run_sql(context.session, queries.LIST_AGENDA_EVENTS, **dates),
            "activities": await run_sql(context.session, queries.LIST_AGENDA_ACTIVITIES, **dates),
            "holidays": await run_sql(context.session, queries.LIST_AGENDA_HOLIDAYS, **dates),
            "visits": await list_own_visits(context, from_date, to_date),
        }
    )
