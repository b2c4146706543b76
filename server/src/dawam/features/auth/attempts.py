"""Limits guessing per account, because a whole school shares one IP address."""

from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dawam.core.database import Database
from dawam.core.queries import fetch_value, run_sql
from dawam.core.security import hash_token
from dawam.features.auth.errors import TooManyAttemptsError

MAX_ATTEMPT_COUNT = 10
ATTEMPT_WINDOW = timedelta(minutes=15)


async def count_attempt(database: Database, key: str) -> None:
    """Count an attempt before it is checked, in a transaction that its failure cannot undo."""
    async with database.begin() as session:
        attempt_count = await fetch_value(
            session,
            "SELECT app.count_attempt(:key_hash, :window)",
            key_hash=hash_token(key),
            window=ATTEMPT_WINDOW,
        )
    if attempt_count > MAX_ATTEMPT_COUNT:
        raise TooManyAttemptsError


async def clear_attempts(session: AsyncSession, key: str) -> None:
    await run_sql(session, "SELECT app.clear_attempts(:key_hash)", key_hash=hash_token(key))
