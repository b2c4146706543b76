"""Creates notifications in the caller's transaction, each function with one statement.

`params` may hold UUIDs and dates. The recipient reads it in the app; a push does not carry it.
"""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from uuid import UUID

from pydantic_core import to_json

from dawam.core.context import Context
from dawam.core.enums import Permission
from dawam.core.queries import run_sql
from dawam.features.notifications.kinds import NotificationKind
from dawam.features.outbox.signal import schedule_worker_signal

Params = Mapping[str, object]


@dataclass(frozen=True)
class NotificationDraft:
    staff_id: UUID
    kind: NotificationKind
    params: Params = field(default_factory=dict)


async def create_notifications(context: Context, drafts: Iterable[NotificationDraft]) -> None:
    rows = [
        {"staff_id": draft.staff_id, "kind": draft.kind.name, "params": draft.params}
        for draft in drafts
    ]
    await run_sql(
        context.session,
        "SELECT app.create_notifications(CAST(:drafts AS jsonb))",
        drafts=to_json(rows).decode(),
    )
    schedule_worker_signal()


async def notify_staff(
    context: Context,
    staff_ids: Iterable[UUID],
    kind: NotificationKind,
    params: Params | None = None,
) -> None:
    drafts = (NotificationDraft(staff_id, kind, params or {}) for staff_id in set(staff_ids))
    await create_notifications(context, drafts)


async def notify_permission_holders(
    context: Context, permission: Permission, kind: NotificationKind, params: Params | None = None
) -> None:
    """Notify everyone in the school who holds `permission`, except the caller."""
    await run_sql(
        context.session,
        """SELECT app.notify_permission_holders(
            CAST(:permission AS permission), :kind, CAST(:params AS jsonb)
        )""",
        permission=permission.value,
        kind=kind.name,
        params=to_json(params or {}).decode(),
    )
    schedule_worker_signal()
