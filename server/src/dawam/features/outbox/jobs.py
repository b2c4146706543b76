"""What a feature declares to have the worker run something. Register it in `dawam/jobs.py`."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from dawam.core.context import Context, Resources, User
from dawam.core.enums import Role
from dawam.core.errors import ForbiddenError
from dawam.core.queries import run_sql

GET_REQUESTER = """
    SELECT role, timezone, CAST(app.list_permissions() AS text[]) AS permissions
    FROM staff_member JOIN school ON school.id = school_id
    WHERE staff_member.id = app.get_user_id()
"""


class PermanentJobError(Exception):
    """Fails a job without retries."""


@dataclass(frozen=True)
class Job:
    resources: Resources
    id: UUID
    school_id: UUID
    payload: dict[str, Any]
    attempt_count: int
    requester_id: UUID | None
    requester_session_id: UUID | None

    @asynccontextmanager
    async def open_context(self) -> AsyncIterator[Context]:
        """Open a transaction as the requester, with their current permissions."""
        async with self.resources.database.begin(self.requester_id, self.school_id) as session:
            rows = await run_sql(session, GET_REQUESTER)
            if not rows or self.requester_id is None or self.requester_session_id is None:
                raise ForbiddenError(f"Job {self.id} has no active requester.")
            user = User(
                id=self.requester_id,
                school_id=self.school_id,
                session_id=self.requester_session_id,
                role=Role(rows[0].role),
                timezone=ZoneInfo(rows[0].timezone),
                permissions=frozenset(rows[0].permissions),
                is_mfa_pending=False,
            )
            now = datetime.fromisoformat(session.info["now"])
            yield Context(self.resources, session, user, now)


@dataclass(frozen=True)
class JobKind:
    """`run` must be idempotent: it runs again if the worker stops before recording its result.

    An exception is retried, unless it is an `ApiError` or a `PermanentJobError`.
    `handle_failure` is called once no retry is left.
    """

    name: str
    run: Callable[[Job], Awaitable[None]]
    timeout: timedelta = timedelta(seconds=30)
    handle_failure: Callable[[Job, Exception], Awaitable[None]] | None = None


# Runs once an hour, without a user, on one of the workers.
CleanupTask = Callable[[Resources], Awaitable[None]]
