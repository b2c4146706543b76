from dawam.core.context import Context
from dawam.core.pagination import PageRequest
from dawam.core.queries import run_sql
from dawam.features.counselling import queries
from dawam.features.counselling.absence_alerts import list_alerts
from dawam.features.counselling.cases import list_cases
from dawam.features.counselling.incidents import list_incidents
from dawam.features.counselling.schemas import (
    CaseFilter,
    CaseFollowUp,
    CounsellingOverview,
    IncidentStatus,
)

PREVIEW_PAGE = PageRequest(offset=0, limit=3)


async def get_overview(context: Context) -> CounsellingOverview:
    alerts, alert_count = await list_alerts(context, PREVIEW_PAGE)
    referrals = await list_incidents(context, None, IncidentStatus.REFERRED, PREVIEW_PAGE)
    due_cases = await list_cases(context, None, CaseFilter.DUE, PREVIEW_PAGE)
    (counts,) = await run_sql(context.session, queries.COUNT_WORKLOAD, today=context.today)
    return CounsellingOverview(
        referrals=referrals.items,
        due_cases=[CaseFollowUp(**dict(case)) for case in due_cases.items],
        absence_alerts=alerts.items,
        absence_alert_count=alert_count,
        **counts._asdict(),
    )
