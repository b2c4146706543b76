from uuid import UUID

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.live import publish_topics
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import delete_record, insert_record, run_sql, update_record
from dawam.features.classes.queries import CLASS_NAME
from dawam.features.strategies.models import StrategyLog
from dawam.features.strategies.schemas import (
    StrategyLogCreate,
    StrategyLogEntry,
    StrategyLogUpdate,
    StrategyUsage,
)

MAX_USAGE_COUNT = 50

TEACHER_CONDITION = "(CAST(:teacher_id AS uuid) IS NULL OR teacher_id = :teacher_id)"

LIST_LOGS = f"""
    SELECT log.*, {CLASS_NAME} AS school_class,
        (SELECT full_name FROM staff_member WHERE id = teacher_id) AS teacher_name
    FROM (
        SELECT * FROM strategy_log WHERE {TEACHER_CONDITION}
        ORDER BY date DESC, period_index DESC, id OFFSET :offset LIMIT :limit
    ) AS log
    ORDER BY date DESC, period_index DESC, id
"""

LIST_USAGE = f"""
    SELECT strategy, count(*) AS use_count FROM strategy_log
    WHERE {TEACHER_CONDITION} AND date >= (
        SELECT max(starts_on) FROM term WHERE starts_on <= :today
    )
    GROUP BY strategy ORDER BY use_count DESC, strategy LIMIT :limit
"""


async def publish_change(context: Context) -> None:
    await publish_topics(context, "strategies", permission=Permission.READ_STRATEGY_LOGS)


async def list_logs(
    context: Context, teacher_id: UUID | None, page: PageRequest
) -> Page[StrategyLogEntry]:
    rows = await run_sql(
        context.session,
        LIST_LOGS,
        teacher_id=teacher_id,
        offset=page.offset,
        limit=page.fetch_limit,
    )
    return page.build_page([StrategyLogEntry.model_validate(row) for row in rows])


async def list_usage(context: Context, teacher_id: UUID | None) -> list[StrategyUsage]:
    rows = await run_sql(
        context.session,
        LIST_USAGE,
        teacher_id=teacher_id,
        today=context.today,
        limit=MAX_USAGE_COUNT,
    )
    return [StrategyUsage.model_validate(row) for row in rows]


async def create_log(context: Context, body: StrategyLogCreate) -> None:
    user = context.user
    record = StrategyLog(school_id=user.school_id, teacher_id=user.id, **body.model_dump())
    await insert_record(context.session, record)
    await publish_change(context)


async def update_log(context: Context, log_id: UUID, body: StrategyLogUpdate) -> None:
    await update_record(context.session, StrategyLog, log_id, body.model_dump())
    await publish_change(context)


async def delete_log(context: Context, log_id: UUID) -> None:
    await delete_record(context.session, StrategyLog, log_id)
    await publish_change(context)
