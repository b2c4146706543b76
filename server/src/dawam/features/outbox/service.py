from collections.abc import Mapping
from uuid import UUID

from pydantic_core import to_json

from dawam.core.context import Context
from dawam.core.queries import fetch_value
from dawam.features.outbox.jobs import JobKind
from dawam.features.outbox.signal import schedule_worker_signal


async def enqueue_job(context: Context, kind: JobKind, payload: Mapping[str, object]) -> UUID:
    """Have the worker run `kind` for this user, if the transaction commits."""
    job_id: UUID = await fetch_value(
        context.session,
        "SELECT app.enqueue_job(:kind, CAST(:payload AS jsonb), :session_id)",
        kind=kind.name,
        payload=to_json(payload).decode(),
        session_id=context.user.session_id,
    )
    schedule_worker_signal()
    return job_id
