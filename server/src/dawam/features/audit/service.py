from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import run_sql
from dawam.features.audit.schemas import AuditAction, AuditCategory, AuditEntry

STUDENT_ACTIONS = {
    AuditAction.ATTENDANCE_CORRECTED: AuditCategory.ATTENDANCE,
    AuditAction.SCORE_CHANGED: AuditCategory.SCORES,
}

LIST_EVENTS = """
    SELECT id, action, created_at, details,
        (SELECT full_name FROM staff_member WHERE id = actor_id) AS actor_name,
        coalesce(
            (SELECT full_name FROM student WHERE id = student_id),
            (SELECT full_name FROM staff_member WHERE id = staff_id)
        ) AS target_name
    FROM (
        SELECT * FROM audit_event WHERE action = ANY (:actions)
        ORDER BY id DESC OFFSET :offset LIMIT :limit
    ) AS event
    ORDER BY id DESC
"""


async def list_events(
    context: Context, category: AuditCategory | None, page: PageRequest
) -> Page[AuditEntry]:
    context.require_permission(Permission.READ_AUDIT_LOG)
    actions = [
        action.value
        for action in AuditAction
        if category in (None, STUDENT_ACTIONS.get(action, AuditCategory.ACCOUNTS))
    ]
    rows = await run_sql(
        context.session, LIST_EVENTS, actions=actions, offset=page.offset, limit=page.fetch_limit
    )
    return page.build_page([AuditEntry.model_validate(row) for row in rows])
